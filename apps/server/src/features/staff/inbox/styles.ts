export const INBOX_STYLES = /* css */ `
  .inbox { display: grid; }
  .tickets > header { padding: 20px 16px 16px; border-bottom: var(--border); }
  .inbox:has(.thread) .tickets, .inbox > .empty-state { display: none; }
  .thread { display: flex; flex-direction: column; height: calc(100dvh - 105px); min-height: 26rem; }
  .thread > header { padding: 10px 16px; border-bottom: var(--border); gap: 8px; }
  .composer > :empty { display: none; }
  /* A reversed column opens at its end, and stays there as messages arrive. */
  .thread-scroller { display: flex; flex: 1; flex-direction: column-reverse; padding: 16px; overflow-y: auto; outline-offset: -2px; }
  .composer { gap: 8px; padding: 12px 16px; border-top: var(--border); background: var(--surface); }
  .composer .button { justify-self: end; }
  .user-panel { padding: 20px 16px; border-top: var(--border); background: var(--surface); }
  @media (min-width: 900px) {
    .inbox:has(.thread) { grid-template-columns: 1fr 19rem; }
    .tickets, .thread, .user-panel { position: relative; height: 100dvh; overflow-y: auto; }
    .user-panel { border: 0; border-left: var(--border); }
  }
  @media (min-width: 1200px) {
    .inbox { grid-template-columns: clamp(19rem, 23vw, 24rem) 1fr; }
    .inbox:has(.thread) { grid-template-columns: clamp(19rem, 23vw, 24rem) 1fr clamp(18rem, 23vw, 26rem); }
    .tickets { border-right: var(--border); }
    .inbox:has(.thread) .tickets { display: block; }
    .inbox > .empty-state { display: grid; }
    .thread .back-link { display: none; }
  }
`;

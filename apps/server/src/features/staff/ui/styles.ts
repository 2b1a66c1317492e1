export const LAYOUT_STYLES = /* css */ `
  .rail {
    display: grid; grid-template-columns: auto 1fr; align-items: center; gap: 0 16px;
    padding: 4px 16px 8px; border-bottom: var(--border); background: var(--surface);
  }
  .rail nav {
    display: flex; grid-area: 2 / 1 / 3 / 3; gap: 4px;
    margin: 0 -16px; padding: 0 16px; overflow-x: auto; scroll-padding: 0 40px;
  }
  .rail nav a {
    display: flex; flex: none; align-items: center; gap: 8px; min-height: 44px; padding: 0 12px;
    border-radius: var(--radius-control); color: var(--muted); font-weight: 600;
    text-decoration: none; outline-offset: -2px;
  }
  .rail nav a:hover { background: var(--background); }
  .rail nav a[aria-current] {
    background: var(--brand-soft); color: var(--brand); scroll-initial-target: nearest;
  }
  .rail .count { margin-left: auto; }
  .account { display: flex; align-items: center; justify-content: end; gap: 4px; }
  .page { display: grid; gap: 20px; width: 100%; max-width: 1120px; margin: 0 auto auto; padding: 20px 16px; }
  .back-link + h1 { font-size: var(--text-xl); }
.columns { display: grid; gap: 20px; align-items: start; }
  .stack { display: grid; gap: 16px; align-content: start; }
  .stack.tight { gap: 6px; }
  .row { display: flex; align-items: center; gap: 12px; }
  .row.wrap { flex-wrap: wrap; gap: 8px; }
  .grow { flex: 1; }
  .skip-link:not(:focus) {
    position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%);
  }
  .skip-link:focus { position: absolute; z-index: 1; padding: 16px; background: var(--surface); }
  @media (min-width: 900px) {
    .shell { display: grid; grid-template-columns: 14rem 1fr; }
    .rail {
      position: sticky; top: 0; display: flex; flex-direction: column; align-items: stretch;
      gap: 20px; height: 100dvh; padding: 24px 12px 12px; border: 0; border-right: var(--border);
    }
    .rail .wordmark { padding: 0 12px; }
    .rail nav { flex: 1; flex-direction: column; margin: 0; padding: 0; }
    .account { justify-content: space-between; padding: 12px 0 0 12px; border-top: var(--border); }
    .page { padding: 24px 32px 40px; }
    .columns { grid-template-columns: 3fr 2fr; }
    .columns.equal { grid-template-columns: 1fr 1fr; }
  }
`;

export const COMPONENT_STYLES = /* css */ `
  ul, ol, fieldset, legend { padding: 0; border: 0; list-style: none; }
  .small { font-size: var(--text-sm); }
  .caption { color: var(--muted); font-size: var(--text-xs); }
  .multiline { white-space: pre-wrap; }
  .truncated { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .icon { flex: none; }
  hr { border: 0; border-top: var(--border); }
  time { flex: none; white-space: nowrap; }

  .button.secondary { background: var(--brand-soft); color: var(--brand); }
  .button.danger { background: var(--danger-soft); color: var(--danger); }
  .button.quiet { background: none; color: var(--brand); }
  .button.icon-only { flex: none; width: 44px; padding: 0; background: none; color: var(--ink); }
  .button:hover { filter: brightness(0.96); }
  .chip {
    display: inline-flex; align-items: center; min-height: 44px; padding: 0 16px;
    border: var(--border); border-radius: 22px; background: var(--surface); color: var(--ink);
    font-size: var(--text-sm); font-weight: 600; text-decoration: none;
  }
  .chip[aria-current] { border-color: var(--ink); background: var(--ink); color: var(--background); }
  .tag {
    display: inline-flex; align-items: center; gap: 4px; padding: 3px 8px;
    border-radius: var(--radius-tag); background: var(--brand-soft); color: var(--brand);
    font-size: var(--text-xs); font-weight: 600; overflow-wrap: anywhere;
  }
  .tag.neutral { background: var(--line); color: var(--ink); }
  .tag.danger { background: var(--danger-soft); color: var(--danger); }
  .tag.xp { background: var(--xp-soft); color: var(--xp); }
  .count {
    flex: none; min-width: 22px; padding: 2px 6px; border-radius: 11px; background: var(--brand);
    color: var(--on-brand); font-size: var(--text-xs); font-weight: 600; text-align: center;
  }
  .avatar {
    display: grid; flex: none; place-items: center; width: 44px; height: 44px; object-fit: cover;
    border-radius: var(--radius-control); background: var(--tint-blue);
    font-size: var(--text-lg); font-weight: 800;
  }
  .avatar.large { width: 72px; height: 72px; border-radius: var(--radius-card); font-size: var(--text-2xl); }
  .photo, .qr-code { width: 100%; max-width: 240px; border-radius: var(--radius-control); }
  .qr-code { justify-self: center; }

  label, legend { font-size: var(--text-sm); font-weight: 600; }
  .input {
    width: 100%; min-height: 48px; padding: 12px 14px; border: 1px solid var(--muted);
    border-radius: var(--radius-control); background: var(--surface); color: inherit; font: inherit;
  }
  textarea.input { min-height: 72px; max-height: 40dvh; field-sizing: content; resize: none; }
  .input::placeholder { color: var(--muted); }
  .input[aria-invalid] { border-color: var(--danger); }
  .checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; font: inherit; }
  .checkbox input { flex: none; width: 20px; height: 20px; accent-color: var(--brand); }
  .field-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 0 16px; }
  .field-grid.wide { grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr)); gap: 16px; align-items: end; }
  .field-error { color: var(--danger); font-size: var(--text-sm); }
  .alert { padding: 12px 16px; border-radius: var(--radius-control); background: var(--danger-soft); color: var(--danger); }
  progress { width: 100%; height: 20px; accent-color: var(--brand); }
  summary { padding: 12px 0; color: var(--brand); font-size: var(--text-sm); font-weight: 600; cursor: pointer; }
  .disclosure { padding: 0 16px; border: var(--border); border-radius: var(--radius-control); }
  .disclosure[open] { padding-bottom: 16px; }
  .disclosure summary {
  display: flex; align-items: center; justify-content: space-between; gap: 8px;
  color: var(--danger); font-size: 1rem;
}
.disclosure[open] summary .icon { rotate: 180deg; }
  .search-form { display: grid; grid-template-columns: 1fr auto; gap: 8px; align-items: end; }

  .headline-figure { font-size: var(--text-3xl); font-weight: 800; }
  .chart text { fill: var(--muted); font-size: var(--text-xs); }
  .chart line { stroke: var(--line); }
  .chart rect { fill: var(--brand); }
  .chart rect:hover { fill: var(--ink); }

  .card.flush { gap: 0; padding: 0; overflow: hidden; }
  .list > li + li { border-top: var(--border); }
  .list-item { display: flex; align-items: center; gap: 12px; padding: 14px 16px; color: inherit; text-decoration: none; outline-offset: -2px; }
  a.list-item:hover, a.list-item[aria-current] { background: var(--brand-soft); }
  .empty-state { display: grid; gap: 8px; place-content: center; justify-items: center; padding: 48px 24px; text-align: center; }
  .empty-state .icon { box-sizing: content-box; padding: 16px; border-radius: 50%; background: var(--brand-soft); color: var(--brand); }
  .pager { justify-content: center; padding: 8px; }
  .description-list { display: grid; gap: 12px; }
  .description-list dd > ul { margin-top: 4px; }
  .description-list dt { color: var(--muted); font-size: var(--text-sm); }
  table { width: 100%; border-collapse: collapse; font-size: var(--text-sm); }
  th, td { padding: 8px 8px 8px 0; text-align: left; }
  th { color: var(--muted); font-weight: 600; }
  td { border-top: var(--border); }
  :is(th, td):last-child { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }

  .messages { display: grid; gap: 12px; }
  .message { display: grid; gap: 4px; justify-items: start; }
  .bubble { max-width: min(85%, 34rem); padding: 10px 14px; border: var(--border); border-radius: 18px 18px 18px 6px; background: var(--surface); }
  .message.outgoing { justify-items: end; }
  .outgoing .bubble { border-color: var(--brand); border-radius: 18px 18px 6px; background: var(--brand); color: var(--on-brand); }
`;

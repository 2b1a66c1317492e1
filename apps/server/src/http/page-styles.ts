/** The design tokens and base rules of every page that the server renders. */
export const BASE_STYLES = /* css */ `
  :root {
    color-scheme: light dark;
    --background: #f7f5f0; --surface: #ffffff; --line: #e5e1d8; --ink: #17201c; --muted: #59645e;
    --brand: #0b6b4f; --on-brand: #ffffff; --brand-soft: #e3f2eb;
    --xp: #7a4b00; --xp-soft: #fdf0cf; --danger: #b3261e; --danger-soft: #fbe9e7;
    --tint-blue: #d0e4f5;
    --radius-tag: 8px; --radius-control: 14px; --radius-card: 20px;
    --text-xs: 0.75rem; --text-sm: 0.875rem; --text-lg: 1.125rem; --text-xl: 1.375rem;
    --text-2xl: 1.75rem; --text-3xl: 2.25rem;
    --border: 1px solid var(--line);
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f1513; --surface: #19211e; --line: #2a3531; --ink: #eef2ef; --muted: #a3b0a9;
      --brand: #5fd3a8; --on-brand: #06281d; --brand-soft: #17352b;
      --xp: #f5c860; --xp-soft: #3a2d0c; --danger: #ff8a80; --danger-soft: #3b1b18;
      --tint-blue: #223a4f;
    }
  }
  * { box-sizing: border-box; min-width: 0; margin: 0; }
  body {
    background: var(--background); color: var(--ink);
    font: 1rem/1.4 Figtree, system-ui, sans-serif; overflow-wrap: break-word;
  }
  h1, h2, h3 { font-weight: 800; line-height: 1.25; }
  h1 { font-size: var(--text-2xl); }
  h2 { font-size: var(--text-lg); }
  h3 { font-size: 1rem; }
  strong { font-weight: 600; }
  a { color: var(--brand); }
  :focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
  .muted { color: var(--muted); }
  .wordmark { color: var(--brand); font-size: var(--text-xl); font-weight: 800; }
  .card {
    display: grid; gap: 16px; align-content: start; padding: 20px;
    border: var(--border); border-radius: var(--radius-card); background: var(--surface);
  }
  .button {
    display: inline-flex; align-items: center; justify-content: center; gap: 8px;
    min-height: 48px; padding: 8px 20px; border: 0; border-radius: var(--radius-control);
    background: var(--brand); color: var(--on-brand); font: inherit; font-weight: 600;
    text-align: center; text-decoration: none; cursor: pointer;
  }
  .button:active { opacity: 0.8; }
  .dialog-page { display: grid; place-items: center; min-height: 100dvh; padding: 16px; }
  .dialog-page .card { width: 100%; max-width: 28rem; padding: 24px; }
  .dialog-page .button { width: 100%; }
`;

.preview {
  color-scheme: light dark;
  --page: light-dark(#d6d3d1, #292524);
  --surface: light-dark(#fafaf9, #35312e);
  --line: light-dark(#d6d3d1, #57534e);
  --text: light-dark(#1c1917, #fafaf9);
  --link: light-dark(#0057c2, #8ec1ff);
  --destructive: light-dark(#b91c1c, #fca5a5);
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px / 1.4 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* The rules below undo browser defaults that a phone does not have. */
.phone * {
  scrollbar-width: none;
}
.phone :is(input, textarea) {
  outline: none;
}
.phone textarea {
  field-sizing: content;
}
.phone [data-testid="header-button"] {
  margin-inline: 8px;
}
.phone [data-testid="switch"] {
  scale: 1.25;
  transform-origin: right;
}
.phone [data-testid="switch"] > :first-child {
  height: 100%;
}
.phone [data-testid="switch"] > :nth-child(2) {
  scale: 0.82;
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline default colour. */
  background-color: #ffffff !important;
}

/* A covered screen keeps its layout, as on a phone. With zero heights, a list mounts every row. */
.phone [aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides the navigator's inline style. */
  display: flex !important;
  visibility: hidden;
}

/* A browser would paint a transparent list and move the keyboard focus through its rows. */
.phone [aria-hidden="true"].opacity-0 {
  content-visibility: hidden;
}

.time-picker {
  margin: 4px 0 14px;
  padding: 8px 14px;
  border-radius: 10px;
  background: var(--page);
  color: var(--text);
  font-size: 20px;
}

.scrim {
  position: absolute;
  inset: 0;
  z-index: 10;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 8px;
  background: #00000066;
}
.system-surface {
  max-height: 95%;
  padding: 18px;
  overflow: auto;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 32px #00000040;
  overflow-wrap: anywhere;
}
.system-surface strong {
  font-size: 17px;
  font-weight: 600;
}
.system-surface p {
  margin-top: 4px;
  white-space: pre-wrap;
}
.dialog {
  width: 296px;
}
.sheet {
  align-self: flex-end;
  width: 100%;
}
.notification {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 9;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 14px;
}
.actions button {
  flex: 1 0 auto;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  background: light-dark(#e7e5e4, #1c1917);
  color: var(--link);
  font-size: 16px;
  font-weight: 500;
}
.actions .destructive {
  color: var(--destructive);
}

.panel {
  display: none;
  flex-direction: column;
  gap: 10px;
  width: 340px;
  height: min(844px, 100% - 32px);
  overflow: auto;
  font-size: 13px;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px;
  border-radius: 14px;
  background: var(--surface);
}
.panel :is(h2, label, ul, p) {
  width: 100%;
}
.panel h2 {
  font-weight: 600;
}
.panel :is(label, li) {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel :is(button, select, input) {
  padding: 3px 9px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
}
.panel ul {
  max-height: 180px;
  overflow: auto;
}
.panel li {
  padding: 4px 0;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.panel li button {
  flex: none;
}
.panel small {
  display: block;
  opacity: 0.75;
}

@media (min-width: 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px #00000030;
  }
  .panel {
    display: flex;
  }
}

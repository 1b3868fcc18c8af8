.panel {
  box-sizing: border-box;
  width: var(--panel-width);
  margin-left: calc(var(--screen-left) + var(--screen-width) + var(--gutter));
  padding: calc(var(--screen-top) - 8px) 0 16px;
  color: var(--text);
  font: 14px/1.4 Figtree-Regular;

  h1,
  h2,
  p {
    margin: 0;
    padding: 0;
  }

  h1 {
    font: 28px/1.2 Petrona-Medium;
  }

  h2 {
    font: 18px/1.2 Petrona-Medium;
  }

  strong {
    font: 1em/1.4 Figtree-SemiBold;
  }

  button,
  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 34px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--background);
    color: inherit;
    font: inherit;
  }

  button {
    padding: 0 13px;
    border: 0;
    border-radius: 17px;
    background: var(--accentTint);
    color: var(--accent);
    font-family: Figtree-SemiBold;
    cursor: pointer;
  }

  button:hover {
    filter: brightness(0.96);
  }

  button:disabled {
    opacity: 0.6;
    cursor: progress;
  }
}

.panel-sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  column-gap: 12px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}

.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.panel-hint {
  color: var(--textMuted);
}

.panel-error {
  color: var(--danger);
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-field {
  display: grid;
  grid-template-columns: 72px minmax(0, 1fr);
  align-items: center;
}

.panel-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;

  input {
    appearance: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px
      no-repeat var(--outline);
    transition: background 120ms;
    cursor: inherit;
  }

  input:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

.panel-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 6px;
}

.panel .panel-message {
  display: grid;
  box-sizing: border-box;
  width: 100%;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  text-align: left;
  white-space: pre-line;

  summary {
    display: grid;
    cursor: pointer;
  }

  code {
    color: var(--accent);
    font: 22px/1.4 Figtree-SemiBold;
    letter-spacing: 3px;
    user-select: all;
  }
}

@media (width < 800px) {
  .panel {
    width: auto;
    margin: 0;
    padding: 24px 12px;
  }
}

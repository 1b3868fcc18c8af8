:root {
  color-scheme: light dark;
  --page: light-dark(#e9e4db, #2b2926);
  --screen-width: 390px;
  --screen-height: min(844px, 100dvh - 56px);
  --screen-radius: 46px;
  --screen-top: calc((100dvh - var(--screen-height)) / 2);
  --screen-left: calc((100vw - var(--screen-width) - var(--gutter) - var(--panel-width)) / 2);
  --gutter: 56px;
  --panel-width: min(680px, 100vw - var(--screen-width) - var(--gutter) - 64px);
}

body {
  margin: 0;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

/* react-native-web appends each modal to the body. The transform confines it to the screen. */
.phone,
body > div:not(#root):has(> div) {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  overflow: clip;
  border-radius: var(--screen-radius);
  transform: translate(0);
}

.phone {
  display: flex;
  flex-direction: column;
  background: var(--background);
  box-shadow:
    0 0 0 10px #0f0e0d,
    0 0 0 12px light-dark(#8b857b, #4a4640),
    0 28px 64px 8px rgb(28 23 18 / 28%);
}

.phone-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.phone-loading {
  margin: auto;
  color: var(--textMuted);
  font: 16px Figtree-Regular;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr 108px 1fr;
  place-items: center;
  height: 50px;
  color: var(--text);
  font: 16px Figtree-SemiBold;
}

.status-bar-camera {
  width: 100%;
  height: 30px;
  border-radius: 15px;
  background: #000;
}

.status-bar-icons {
  display: flex;
  gap: 6px;
}

.home-bar {
  display: grid;
  place-items: center;
  height: 24px;
}

.phone:has([role='tablist']:not([aria-hidden='true'] *)) .home-bar {
  background: var(--surface);
}

.home-bar::after {
  content: '';
  width: 132px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.system-backdrop {
  display: grid;
  flex: 1;
  align-items: end;
  padding: 12px;
  background: var(--scrim);
}

.system-sheet {
  display: grid;
  gap: 14px;
  padding: 24px 20px 20px;
  border-radius: 34px;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: light-dark(#111, #fff);
  font: 16px/1.35 Figtree-Regular;
  text-align: center;
  overflow-wrap: anywhere;

  h2,
  p {
    margin: 0;
  }

  h2 {
    font: 18px Figtree-SemiBold;
  }

  input,
  button {
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    background: light-dark(#dedee4, #48484a);
    color: inherit;
    font: 16px Figtree-SemiBold;
    cursor: pointer;
  }

  button[type='submit'] {
    background: #0a66d6;
    color: #fff;
  }
}

.system-sheet-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}

/* A narrow window is the phone's screen, and the controls follow below it. */
@media (width < 800px) {
  :root {
    --screen-width: 100%;
    --screen-height: 100dvh;
    --screen-radius: 0;
    --screen-top: 0;
    --screen-left: 0;
  }

  .phone {
    position: relative;
    box-shadow: none;
  }

  .status-bar,
  .home-bar {
    display: none;
  }
}

:root {
  color-scheme: light dark;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dcdce2, #2b2b2e);
}

.phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

/* As a phone does: a hidden tab or pane keeps its layout. */
[aria-hidden='true'][data-testid='pane'] {
  content-visibility: hidden;
}

.tools {
  position: fixed;
  top: 112px;
  right: 0;
  display: flex;
  align-items: flex-start;
  color: light-dark(#000, #fff);
  font:
    14px Inter_400Regular,
    system-ui,
    sans-serif;
}

.tools button {
  min-height: 36px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#e3e3e8, #3a3a3d);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.tools .handle {
  width: 15px;
  height: 48px;
  padding: 0;
  border-radius: 6px 0 0 6px;
  font-size: 10px;
  writing-mode: vertical-rl;
}

.panel {
  display: none;
  flex-direction: column;
  gap: 10px;
  width: 200px;
  padding: 14px;
  border-radius: 14px;
  background: light-dark(#fff, #1c1c1e);
  box-shadow: 0 6px 24px #0006;
}

.open .panel {
  display: flex;
}

.panel p {
  margin: 0;
  color: light-dark(#616166, #a6a6ad);
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.pad {
  container-type: inline-size;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 10px;
  background:
    linear-gradient(#8886 0 0) center / 1px 100% no-repeat,
    linear-gradient(#8886 0 0) center / 100% 1px no-repeat,
    light-dark(#f2f2f7, #000);
  cursor: crosshair;
  touch-action: none;
}

.marble {
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: #0a70e3;
}

@media (min-width: 720px) and (orientation: landscape) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 16px);
    border-radius: 20px;
    box-shadow: 0 10px 40px #0005;
  }

  .tools {
    position: static;
  }

  .tools .handle {
    display: none;
  }

  .panel {
    display: flex;
    width: 240px;
  }
}

:root {
  --font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #2b2d33;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #101114;
  border-radius: 48px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 45%);
}

#preview-sidebar,
#preview-popover {
  width: min(340px, 100vw - 16px);
  max-height: calc(100vh - 64px);
  padding: 0;
  overflow-y: auto;
  border: 1px solid #34343a;
  border-radius: 16px;
  background: #18191a;
  color-scheme: dark;
}

#preview-popover {
  margin-top: 52px;
}

.controls {
  padding: 8px 16px 16px;
  color: #f7f8f8;
  font: 13px var(--font-family);
  accent-color: #828fff;
}

.controls fieldset {
  min-width: 0;
  margin: 14px 0 0;
  padding: 4px 0 0;
  border: 0;
}

.controls legend {
  padding: 0;
  color: #8a8f98;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.controls :is(label, p) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
  margin: 0;
}

.controls :is(button, select),
.controls ::file-selector-button {
  padding: 4px 10px;
  border: 1px solid #34343a;
  border-radius: 8px;
  background: #23252a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls input[type='file'] {
  width: 190px;
}

.controls .actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 6px;
}

.controls .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin: 4px 0 8px;
}

.controls .samples button {
  display: grid;
  gap: 4px;
  padding: 0 0 4px;
  overflow: hidden;
  font-size: 11px;
}

.controls .samples [aria-pressed='true'] {
  outline: 2px solid #828fff;
}

.controls .samples img {
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.status-bar,
.status-bar-center {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: center;
}

.status-bar {
  gap: 5px;
  padding: 0 28px 0 36px;
  color: white;
  font: 600 15px var(--font-family);
  /* Dark on the light theme, and light on the dark theme. */
  mix-blend-mode: difference;
}

/* Pure black or white, also over the camera's colors. */
@supports (-webkit-mask-clip: text) {
  .status-bar {
    mix-blend-mode: normal;
  }

  .status-bar > * {
    backdrop-filter: grayscale(1) invert(1) contrast(100);
    mask-image: linear-gradient(black, black);
    -webkit-mask-clip: text;
    -webkit-text-fill-color: transparent;
  }
}

.status-bar time {
  margin-right: auto;
}

.status-bar-center button {
  height: min(28px, 80%);
  padding: 0 28px;
  border: 0;
  border-radius: 14px;
  background: black;
  color: #8a8f98;
  font: 11px var(--font-family);
  cursor: pointer;
}

.notifications {
  position: fixed;
  inset-inline: 8px;
  display: grid;
  gap: 8px;
}

.notifications button {
  display: grid;
  gap: 2px;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: #34343a;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
  color: white;
  font: 15px var(--font-family);
  text-align: left;
  cursor: pointer;
}

.controls-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9d8d2;
  color: #191a1d;
  font:
    13px/18px IBMPlexSans-Regular,
    sans-serif;
}

.device-screen {
  position: relative;
  overflow: hidden;
  transform-origin: top left;
  box-shadow:
    0 0 0 10px #191a1d,
    0 24px 60px #0005;
}

.device-screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: Canvas;
}

.device-camera,
.device-home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  pointer-events: none;
}

.device-camera {
  top: 0;
  aspect-ratio: 1;
  scale: 0.4;
  border-radius: 50%;
  background: #000;
}

.device-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #85868c;
}

.panel {
  width: 350px;
  max-height: calc(100vh - 36px);
  overflow-y: auto;
  scrollbar-width: thin;
  border-radius: 16px;
  background: #fff;
}

.panel section {
  display: grid;
  gap: 4px;
  padding: 10px 16px;
}

.panel section + section {
  border-top: 1px solid #e3e1db;
}

.panel :is(h1, h2, p) {
  margin: 0;
  font-size: inherit;
}

.panel :is(h1, h2) {
  font-family: IBMPlexSans-SemiBold, sans-serif;
  font-weight: 400;
}

.panel h1 {
  font-size: 17px;
  line-height: 26px;
}

.panel p {
  color: #63646a;
  font-size: 11px;
}

.panel [role='alert'] {
  color: #b3261e;
}

.panel :is(button, input, select) {
  box-sizing: border-box;
  height: 28px;
  padding: 0 6px;
  border: 1px solid #e3e1db;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

.panel :focus-visible {
  outline: 2px solid #1f4fd8;
}

.panel button {
  border: 0;
  background: #eaf0ff;
  color: #1f4fd8;
  font-family: IBMPlexSans-Medium, sans-serif;
  cursor: pointer;
}

.panel button:is(:active, :disabled) {
  opacity: 0.5;
}

.panel .field {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 6px;
}

.panel .actions {
  display: flex;
  gap: 6px;
}

.panel .actions > * {
  flex: 1 1 auto;
}

.panel table {
  border-spacing: 0;
  white-space: nowrap;
}

.panel th {
  padding: 0;
  font-weight: 400;
  text-align: left;
}

.panel td button {
  width: 100%;
  height: 24px;
  padding: 0 4px;
  background: #f3f2ee;
  color: inherit;
  font:
    11px IBMPlexMono-Regular,
    monospace;
}

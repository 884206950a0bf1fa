.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#e8eaee, #24262d);
  color: light-dark(#14161b, #ffffff);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #050506;
  border-radius: 52px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  gap: 10px;
  width: 320px;
  max-height: 100vh;
  overflow-y: auto;
}

.panel h1,
.panel p {
  margin: 0;
}

.panel h1 {
  font-size: 18px;
}

.panel label {
  display: grid;
  grid-template-columns: 104px minmax(0, 1fr);
  align-items: center;
}

.panel select,
.panel button {
  padding: 6px 8px;
  font: inherit;
}

.panel .actions {
  display: flex;
  justify-content: space-between;
}

.panel .record {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

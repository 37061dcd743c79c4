html,
body,
#root {
  height: 100%;
  margin: 0;
}
/* Stands in for the native window background. */
body {
  color-scheme: light dark;
  background: light-dark(#f1f5f9, #10161f);
}
#root {
  display: flex;
  overflow: hidden;
}
#root > div {
  min-width: 0;
}

/* A phone draws no focus outline in a text input and no permanent scrollbar. */
body:not(:has(.control-panel)) * {
  scrollbar-width: none;
}
body:not(:has(.control-panel)) :is(input, textarea) {
  outline: none;
}

.control-panel {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #334155;
  color: #f8fafc;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
.control-panel iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #0f172a;
  border-radius: 32px;
}
.control-panel form {
  display: grid;
  gap: 16px;
  width: 300px;
  max-height: 100vh;
  overflow: auto;
}
.control-panel :is(h1, p) {
  margin: 0;
}
.control-panel label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
.control-panel label.inline {
  display: flex;
}
.control-panel :is(textarea, select) {
  padding: 10px;
  border: 0;
  border-radius: 10px;
  font:
    15px system-ui,
    sans-serif;
  resize: none;
}

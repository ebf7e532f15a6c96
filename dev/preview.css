html {
  --safe-area-top: 47px;
  --safe-area-bottom: 34px;
  height: 100%;
  overflow: hidden;
  background: rgb(var(--border));
}

html.dark {
  color-scheme: dark;
}

/* A phone this short has a home button and no notch. */
@media (max-height: 700px) {
  html {
    --safe-area-top: 20px;
    --safe-area-bottom: 0px;
  }
}

/* A page cannot set env() values, so this overrides the element that reads them. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  background: rgb(var(--background));
  /* Keeps modals, which have `position: fixed`, inside the column. */
  contain: strict;
}

body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.overlay-control,
.overlay-control::-webkit-calendar-picker-indicator {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.skeleton div:empty {
  border-radius: 8px;
  background: rgb(var(--muted));
}

.pdf-view {
  position: relative;
  flex: 1 1 0;
  overflow-y: auto;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
  background: white;
}

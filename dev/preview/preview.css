@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #cbd1e6;
  color: #00103d;
  font:
    14px Inter-Regular,
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}

h1,
h2,
strong {
  margin: 0;
  font-family: Inter-SemiBold;
  font-weight: normal;
}

/* The frame clips its content, and must not scroll to a focused element. */
.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
  /* Without its own surface, software rendering leaves the rounded corners unpainted. */
  filter: opacity(1);
  user-select: none;
}

.phone * {
  scrollbar-width: none;
}

/* A phone keeps a covered screen laid out. At size 0, FlashList would render every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.phone input {
  min-width: 0;
  outline: none;
}

.framed {
  max-height: calc(100dvh - 32px);
  border-radius: 24px;
  box-shadow:
    0 0 0 8px #0a1230,
    0 24px 60px #00103d55;
}

.large,
.landscape {
  border-radius: 44px;
}

.large::after {
  content: '';
  position: absolute;
  top: 11px;
  left: calc(50% - 55px);
  width: 110px;
  height: 30px;
  border-radius: 15px;
  background: #000;
}

.panel {
  display: grid;
  gap: 18px;
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - 16px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}

.panel h1 {
  font-size: 18px;
}

.panel h2 {
  color: #505b87;
  font-size: 12px;
  text-transform: uppercase;
}

.panel section {
  display: grid;
  gap: 8px;
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel [role='alert'] {
  color: #ba1a1a;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.panel select {
  width: 124px;
}

.panel :is(button, select),
.system-sheet :is(button, a),
::file-selector-button {
  padding: 8px;
  border: 0;
  border-radius: 10px;
  background: #dce4fb;
  color: #00103d;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.5;
}

.panel .notification {
  display: grid;
  gap: 2px;
  padding: 12px;
  background: #002682;
  color: #fff;
  text-align: left;
}

.system-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: #0008;
}

.system-sheet {
  display: grid;
  flex: 1;
  gap: 10px;
  min-width: 0;
  margin: 12px 12px 28px;
  padding: 20px;
  border-radius: 24px;
  background: #f6f6f8;
  text-align: center;
}

.system-sheet :is(button, a) {
  padding: 15px;
}

.system-sheet :is(img, pre) {
  max-width: 100%;
  max-height: 260px;
  margin: auto;
  overflow: auto;
  border-radius: 12px;
  text-align: left;
}

@media (max-width: 720px) {
  .panel {
    display: none;
  }
}

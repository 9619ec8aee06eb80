@font-face {
  font-family: Cairo;
  font-weight: 400;
  src: url('@expo-google-fonts/cairo/400Regular/Cairo_400Regular.ttf');
}

@font-face {
  font-family: Cairo;
  font-weight: 600;
  src: url('@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf');
}

@font-face {
  font-family: Cairo;
  font-weight: 700;
  src: url('@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf');
}

:root {
  --control-height: 30px;
  --easing: cubic-bezier(0.4, 0, 0.2, 1);
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    13px/20px Cairo,
    sans-serif;
}

button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled,
select {
  cursor: pointer;
}

ol,
ul {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 1px;
}

.lucide {
  flex: none;
  width: 16px;
  height: 16px;
  stroke-width: 1.5;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

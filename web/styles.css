/* One family a weight, under the names that the phones use. */
@font-face {
  font-family: Metropolis-Regular;
  font-display: swap;
  src: url('@fontsource/metropolis/files/metropolis-latin-400-normal.woff2') format('woff2');
}
@font-face {
  font-family: Metropolis-Medium;
  font-display: swap;
  src: url('@fontsource/metropolis/files/metropolis-latin-500-normal.woff2') format('woff2');
}
@font-face {
  font-family: Metropolis-SemiBold;
  font-display: swap;
  src: url('@fontsource/metropolis/files/metropolis-latin-600-normal.woff2') format('woff2');
}
@font-face {
  font-family: Metropolis-Bold;
  font-display: swap;
  src: url('@fontsource/metropolis/files/metropolis-latin-700-normal.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

[data-pressable] {
  cursor: pointer;
  touch-action: manipulation;
}

:root [data-pressable]:active {
  opacity: 0.7;
}

@media (prefers-reduced-motion: no-preference) {
  [data-turning] {
    animation: turn 220ms ease-out;
  }
}

@keyframes turn {
  from {
    transform: perspective(1600px) rotateY(-80deg);
  }
  to {
    transform: perspective(1600px) rotateY(0);
  }
}

/* A switch's own input is invisible, so its track shows the ring. */
:root :focus-visible,
div:has(> [role='switch']:focus-visible) {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

:root :is(input, textarea, select, main):focus-visible {
  outline-width: 2px;
  outline-offset: -2px;
}

.announcer {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* A switch is drawn 24 high. Its unseen input reaches further, to make a 44-point target. */
input[role='switch'] {
  top: -10px;
  height: 44px;
}

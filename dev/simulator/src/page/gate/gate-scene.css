/* The illustration shows day in the light scheme and night in the dark one. */
.gate-scene {
  --sky: light-dark(#e3eefb, #141b2b);
  --sun: light-dark(#ffd98a, #dbe3f0);
  --hill: light-dark(#cfe2d6, #1a2733);
  --grass: light-dark(#b5d4b9, #1c302f);
  --foliage: light-dark(#7fb08f, #27473f);
  --paving: light-dark(#ece6da, #343945);
  --wall: light-dark(#e2d8c8, #3a3f4b);
  --pillar: light-dark(#f7f2e9, #4c5261);
  --trim: light-dark(#a2947f, #6b7385);
  --metal: light-dark(#273244, #b8c2d3);
  --interior: #ffe9bd;
  --lamp: #ffb020;
  --tyre: #1f2228;
  grid-area: 1 / 1;
  width: 100%;

  &.is-hidden {
    visibility: hidden;
  }

  .gate-leaf,
  .garage-door,
  .door-leaf {
    transform-box: fill-box;
    transform-origin: left;
    transition: transform var(--motion);
  }

  .gate-leaf {
    transform: scaleX(calc(1 - 0.7 * var(--open)))
      skewY(calc(-11deg * var(--open)));
  }

  .garage-door {
    transform: translateY(calc(-90% * var(--open)));
  }

  .door-leaf {
    transform: scaleX(calc(1 - 0.78 * var(--open)));
  }

  .gate-leaf path {
    vector-effect: non-scaling-stroke;
  }

  .lamp-light {
    opacity: 0;
    transition: opacity 250ms var(--easing);
  }

  &.is-open .lamp-light {
    opacity: 1;
  }
}

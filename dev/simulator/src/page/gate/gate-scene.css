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
    transition: transform 1600ms var(--easing);
  }

  .gate-leaf path {
    vector-effect: non-scaling-stroke;
  }

  .lamp-light {
    opacity: 0;
    transition: opacity 250ms var(--easing);
  }

  &.is-open {
    .gate-leaf {
      transform: scaleX(0.3) skewY(-11deg);
    }

    .garage-door {
      transform: translateY(-90%);
    }

    .door-leaf {
      transform: scaleX(0.22);
    }

    .lamp-light {
      opacity: 1;
    }
  }
}

.phone {
  --bezel: #1f2228;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 8px;
  align-items: center;
}

.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  box-sizing: content-box;
  width: clamp(320px, 23.6vw, 375px);
  overflow: clip;
  border: 7px solid var(--bezel);
  border-radius: 46px;
  background: var(--background);
  box-shadow:
    0 0 0 1px #4a4f59,
    var(--shadow-floating);

  .is-android & {
    border-radius: 32px;
  }

  &.has-wallpaper {
    background:
      radial-gradient(
        130% 34% at 15% 100%,
        color-mix(in srgb, var(--info) 16%, transparent) 99.5%,
        transparent
      ),
      radial-gradient(
        110% 42% at 95% 100%,
        color-mix(in srgb, var(--info) 10%, transparent) 99.5%,
        transparent
      ),
      var(--info-background);
  }
}

.status-bar {
  display: flex;
  gap: 4px;
  align-items: center;
  height: 38px;
  padding-inline: 28px 22px;
  font-weight: 700;

  span {
    flex: 1;
  }

  /* The camera cut-out. */
  &::after {
    position: absolute;
    inset: 8px 0 auto;
    width: 84px;
    height: 23px;
    margin: auto;
    border-radius: 12px;
    background: var(--bezel);
    content: '';
  }

  .is-android &::after {
    top: 12px;
    width: 14px;
    height: 14px;
  }
}

.phone-viewport {
  position: relative;
  flex: 1;
  overflow: clip;

  iframe {
    position: absolute;
    width: 100%;
    height: 100%;
    border: 0;

    &[inert] {
      opacity: 0;
    }
  }
}

.system-screen {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 8px;
  align-content: start;
  justify-items: center;
  padding-top: 96px;

  .lucide {
    width: 24px;
    height: 24px;
  }

  time {
    font-size: 64px;
    font-weight: 600;
    line-height: 72px;
  }
}

.splash {
  position: absolute;
  inset: 0;
  width: 80px;
  margin: auto;
}

.app-icon {
  display: grid;
  gap: 4px;
  justify-items: center;
  border-radius: 14px;
  font-weight: 600;
}

.home-indicator {
  height: 24px;

  &::after {
    display: block;
    width: 108px;
    height: 4px;
    margin: auto;
    border-radius: 2px;
    background: var(--textPrimary);
    content: '';
  }
}

.system-dialog {
  position: absolute;
  inset: auto 10px 28px;
  display: grid;
  gap: 8px;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 26px;
  background: var(--surfaceRaised);
  box-shadow: var(--shadow-floating);
  font-size: 14px;
  overflow-wrap: anywhere;
  text-align: center;

  > .lucide {
    width: 36px;
    height: 36px;
    margin: auto;
    color: var(--info);
  }

  .button {
    height: 38px;
  }
}

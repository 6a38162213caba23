body {
  display: flex;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  overflow: hidden;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(860px, 100dvh - 40px);
  margin-left: 24px;
  overflow: hidden;
  border: 8px solid var(--outline-variant);
  border-radius: 36px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  flex: 0 1 1000px;
  min-width: 0;
}

aside {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  align-content: safe center;
  gap: 8px;
  box-sizing: border-box;
  height: 100%;
  padding: 12px 24px 12px 0;
  overflow-y: auto;
}

.pinned {
  display: grid;
  flex: 1 1 330px;
  gap: 8px;
}
.sections {
  flex: 100 1 280px;
  columns: 280px;
  gap: 8px;
}
.sections .card {
  margin-bottom: 8px;
  break-inside: avoid;
}

.rear {
  display: grid;
  place-items: center;
  padding: 16px;
  border-radius: 16px;
  background: linear-gradient(var(--surface-variant) 50%, var(--surface));
}
.rear > * {
  grid-area: 1 / 1;
}
.matrix {
  width: 232px;
  border-radius: 50%;
  background: #000;
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: center;
  padding: 24px;
  overflow-y: auto;
  background: #000a;
}
.scrim .card {
  padding: 24px;
}
.scrim h2 {
  margin-bottom: 8px;
  font-size: 20px;
  line-height: 26px;
}
.scrim .row {
  flex-direction: column;
}
.scrim button {
  min-height: 44px;
}

.edge-tab {
  display: none;
}

@media (min-width: 1120px) {
  .pinned {
    position: sticky;
    top: 0;
  }
}

/* In one column, a compact matrix stays in view while the controls that drive it scroll. */
@media (width < 1120px) {
  aside {
    scroll-padding-top: 240px;
  }
  .pinned {
    display: contents;
  }
  .pinned .card,
  .sections {
    flex-basis: 100%;
    box-sizing: border-box;
  }
  .card:has(.rear) {
    position: sticky;
    top: 0;
    z-index: 1;
    grid-template-columns: min(168px, 44%) minmax(0, 1fr);
    column-gap: 12px;
    box-shadow:
      0 0 0 8px var(--background),
      0 -16px 0 8px var(--background);
  }
  .card:has(.rear) h2 {
    grid-column: span 2;
  }
  .rear {
    grid-row: span 2;
    padding: 0;
    background: none;
  }
  .rear + .row {
    align-self: end;
  }
  .rear + .row + .row {
    align-self: start;
  }
  .matrix {
    width: 100%;
  }
}

@media (max-width: 820px) {
  .phone {
    width: 100%;
    height: 100%;
    margin: 0;
    border: 0;
    border-radius: 0;
  }

  #panel {
    position: fixed;
  }

  aside {
    position: fixed;
    inset: 0 0 0 40px;
    padding: 8px;
    background: var(--background);
    box-shadow: 0 0 0 100vmax #000a;
  }
  aside[data-open="false"] {
    display: none;
  }

  /* Narrower than the app's margins, so it covers no control. */
  button.edge-tab {
    position: fixed;
    top: 66px;
    right: 0;
    z-index: 1;
    display: block;
    width: 8px;
    height: 56px;
    padding: 0;
    border-radius: 8px 0 0 8px;
    background: var(--primary);
  }
  button.edge-tab[aria-expanded="true"] {
    inset: 0 auto 0 0;
    width: 40px;
    height: auto;
    background: none;
    color: #fff;
    font-size: 28px;
  }
  button.edge-tab[aria-expanded="true"]::after {
    content: "›";
  }
}

.view-content {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
  object-fit: cover;
}

.pdf-pages {
  overflow-y: auto;
  background: var(--surface-variant);

  img {
    display: block;
    width: calc(100% - 24px);
    margin: 12px;
    box-shadow: 0 1px 4px #0003;
  }
}

.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  justify-items: center;
  padding: 4px 8px 12px;

  small {
    padding: 4px 0;
    color: var(--text-secondary);
    font-size: 12px;
    text-transform: uppercase;
  }

  button {
    width: 38px;
    height: 38px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: none;
    font: inherit;
    font-size: 17px;
    cursor: pointer;
  }

  [aria-pressed='true'] {
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
  }
}

.calendar-header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  width: 100%;

  strong {
    flex: 1;
    padding-left: 8px;
    white-space: nowrap;
  }

  button {
    color: var(--primary);
    font-size: 26px;
  }
}

.map {
  overflow: hidden;
  isolation: isolate;
  background: light-dark(#ecebe6, #24262a);
}

.street-map {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 1000px;
  translate: -50% -50%;

  .building {
    fill: light-dark(#dfded8, #2d3035);
  }

  .street {
    fill: none;
    stroke: light-dark(#ffffff, #43464d);
  }

  .park {
    fill: light-dark(#c8e6bb, #23402c);
  }

  .tree {
    fill: light-dark(#abd79b, #2d5438);
  }

  .river {
    fill: none;
    stroke: light-dark(#add3f3, #1d3a57);
    stroke-width: 34;
  }
}

.map-pin {
  position: absolute;
  width: 56px;
  translate: -50% -50%;
  opacity: 0.7;

  &.newest {
    z-index: 1;
    width: 80px;
    opacity: 1;
  }
}

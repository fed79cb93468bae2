.layout {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-xxl);
  width: 100%;
  max-width: 58rem;
  margin: 0 auto;
  padding: var(--space-xxxl) var(--space-xxxl) 6rem;
}

.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  height: 100vh;
  padding: var(--space-xxl) var(--space-md) var(--space-md);
  overflow-y: auto;
  background: var(--card);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 0 var(--space-sm);
  line-height: 1.25;
  & img {
    width: 40px;
    height: 40px;
    padding: var(--space-xs);
    border-radius: var(--radius-control);
    background: var(--on-accent);
  }
  & strong {
    display: block;
    font-size: 1.0625rem;
    font-weight: 700;
    letter-spacing: -0.01em;
  }
}

nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
  & .label {
    padding: var(--space-xxl) var(--space-md) var(--space-sm);
  }
  & a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--touch-target);
    padding: 0 var(--space-md);
    border-radius: var(--radius-control);
    font-weight: 500;
    text-decoration: none;
    white-space: nowrap;
  }
  & a:hover {
    background: var(--control);
    color: inherit;
  }
  & a[aria-current] {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.count {
  flex: none;
  min-width: 1.5rem;
  margin-left: auto;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-round);
  background: var(--background);
  color: var(--foreground);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: var(--space-md);
  white-space: nowrap;
  & span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-md) var(--space-sm);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-lg);
  & hgroup {
    flex: 999 1 18rem;
  }
  & > .actions {
    flex-grow: 1;
  }
}

.auth-panel {
  align-content: center;
  max-width: 26rem;
  min-height: 100vh;
  & .brand {
    padding: 0;
  }
  & .actions {
    justify-content: center;
  }
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(11rem, 45%), 1fr));
  gap: var(--space-md);
  & li {
    display: grid;
    align-content: start;
  }
}

@media (width < 52rem) {
  .layout {
    display: block;
  }
  main {
    padding: var(--space-xl) var(--space-xl) 6rem;
  }
  .sidebar {
    position: static;
    grid-template: auto auto / 1fr auto;
    height: auto;
    padding: var(--space-md) var(--space-md) 0;
  }
  nav {
    grid-area: 2 / 1 / 3 / 3;
    flex-flow: row wrap;
    padding: var(--space-md) 0;
    font-size: 0.875rem;
    & .label,
    & svg {
      display: none;
    }
    & a {
      flex-grow: 1;
      justify-content: center;
      gap: var(--space-sm);
      padding: 0 var(--space-sm);
    }
  }
  .count {
    margin-left: 0;
  }
  .account span {
    display: none;
  }
}

@media (width < 34rem) {
  .actions > .button {
    flex-grow: 1;
  }
}

.card,
.rows,
.skeleton {
  border-radius: var(--radius-card);
  background: var(--card);
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  padding: var(--space-xl);
  & .card {
    grid-column: 1 / -1;
    padding: var(--space-lg);
  }
}

.content-card {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  text-decoration: none;
}

.row-text {
  display: grid;
  flex: 1 1 9rem;
  gap: 2px;
}

.rows {
  width: 100%;
  & > li {
    margin: 0 var(--space-lg);
  }
  & > li + li {
    border-top: 1px solid var(--divider);
  }
  & .row {
    padding: var(--space-md) 0;
  }
}

.card :is(.card, .rows) {
  border-radius: var(--radius-control);
  background: var(--background);
}

.audit-row {
  align-items: start;
}

.flag-row {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md) 0;
  & svg {
    height: 1lh;
    font-size: 1em;
  }
}

.icon-tile {
  width: var(--touch-target);
  height: var(--touch-target);
  padding: 11px;
  border-radius: var(--radius-control);
  background: var(--control);
  color: var(--link);
}

.chevron {
  color: var(--foreground-muted);
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: var(--space-lg);
  & dd {
    margin-top: 2px;
  }
}

.tag {
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-tag);
  background: var(--control);
  color: var(--foreground);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
  &.notice {
    background: var(--notice-background);
  }
  &.danger {
    background: var(--danger-background);
    color: var(--danger);
  }
}

.verdict {
  display: flex;
  flex: 1 1 16rem;
  align-items: center;
  gap: var(--space-sm);
  font-size: 0.875rem;
  font-weight: 600;
}

.notice-banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--notice-background);
}

.photo {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  max-width: 20rem;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--control);
  /* Cropping could cut off the part that was flagged. */
  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxxl) var(--space-xl);
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  text-align: center;
  & > svg {
    width: 64px;
    height: 64px;
    padding: 18px;
    border-radius: var(--radius-round);
    background: var(--card);
    color: var(--link);
    overflow: visible;
  }
  & h2 {
    font-size: 1.125rem;
    font-weight: 700;
  }
  & .button {
    margin-top: var(--space-sm);
  }
}

.skeleton {
  height: 9rem;
  padding: var(--space-xl);
  &::before,
  &::after {
    display: block;
    height: var(--space-lg);
    border-radius: var(--radius-tag);
    background: var(--control);
    content: "";
  }
  &::before {
    width: 40%;
    margin-bottom: var(--space-md);
  }
  &::after {
    width: 75%;
  }
}

.toast {
  position: fixed;
  inset: auto var(--space-xl) var(--space-xxl);
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: fit-content;
  margin: 0 auto;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--foreground);
  color: var(--background);
  font-weight: 500;
  pointer-events: none;
}

dialog {
  width: 40rem;
  max-width: calc(100% - var(--space-lg));
  margin: auto;
  padding: 0;
  border: 1px solid var(--divider);
  border-radius: var(--radius-sheet);
  background: var(--background);
  color: inherit;
  overscroll-behavior: contain;
  scroll-padding-bottom: 6rem;
  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }
}

.dialog-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  padding: var(--space-xxl) var(--space-xl);
  & h2 {
    font-size: 1.375rem;
    font-weight: 700;
    letter-spacing: -0.02em;
  }
}

.dialog-footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-xl);
  border-top: 1px solid var(--divider);
  background: var(--background);
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@media (width < 34rem) {
  .card {
    grid-template-columns: minmax(0, 1fr);
    padding: var(--space-lg);
  }
  .verdict {
    flex-basis: 100%;
  }
  .chevron,
  .icon-tile {
    display: none;
  }
}

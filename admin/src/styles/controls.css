button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--touch-target);
  padding: 0 var(--space-lg);
  border: none;
  background: var(--control);
  white-space: nowrap;
  cursor: pointer;
}

.button {
  border-radius: var(--radius-control);
  font-weight: 600;
  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  &.danger {
    background: var(--danger-background);
    color: var(--danger);
  }
  &.link {
    padding: 0 var(--space-sm);
    background: none;
    color: var(--link);
    font-size: 0.875rem;
  }
  &[aria-disabled="true"] {
    cursor: progress;
  }
}

fieldset {
  min-width: 0;
  padding: 0;
  border: none;
}

legend {
  margin-bottom: var(--space-sm);
  padding: 0;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.chip {
  border-radius: var(--radius-round);
  font-size: 0.875rem;
  font-weight: 500;
  accent-color: var(--on-accent);
  &[aria-pressed="true"],
  &:has(:checked) {
    background: var(--accent);
    color: var(--on-accent);
  }
}

:is(.button, .chip) {
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    opacity: 0.65;
  }
}

:where(input:not([type="checkbox"])),
select,
textarea {
  width: 100%;
  min-height: var(--touch-target);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--divider);
  border-radius: var(--radius-control);
  background: var(--card);
  font-size: 1rem;
  /* The browser's own arrow ignores the padding and touches the border. */
  &:is(select) {
    padding-right: calc(2 * var(--space-md) + 10px);
    background-image: conic-gradient(from -45deg at bottom, currentcolor 90deg, transparent 0);
    background-position: right var(--space-md) center;
    background-size: 10px 5px;
    background-repeat: no-repeat;
    appearance: none;
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid="true"] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  &::placeholder {
    color: var(--foreground-muted);
  }
}

.code-input {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

.field {
  display: grid;
  align-content: start;
  gap: var(--space-sm);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: var(--space-lg) var(--space-md);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.search-form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--space-sm);
}

.search-input {
  position: relative;
  display: flex;
  align-items: center;
  & svg {
    position: absolute;
    left: var(--space-md);
    color: var(--foreground-muted);
    pointer-events: none;
  }
  & input {
    padding-left: 2.5rem;
  }
}

.day-hours {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  column-gap: var(--space-sm);
  & > strong {
    width: 6rem;
    line-height: var(--touch-target);
  }
  & > .stack {
    flex: 1 1 20rem;
    gap: var(--space-sm);
  }
}

.interval {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--touch-target);
  & input {
    min-width: 0;
    padding-inline: var(--space-sm);
  }
}

.spinner {
  width: 1.25em;
  height: 1.25em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: var(--radius-round);
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.8s linear infinite;
  }
}

@media (width < 40rem) {
  .day-hours > .stack {
    flex-basis: 100%;
    order: 1;
  }
  .interval input::-webkit-calendar-picker-indicator {
    display: none;
  }
}

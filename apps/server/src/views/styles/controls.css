button,
input {
  color: inherit;
  font: inherit;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--primary);
  border-radius: 0;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button-secondary {
  border-color: var(--border-input);
  background: var(--surface);
  color: var(--foreground);
}
.button-tertiary {
  margin: -8px 0;
  border: 0;
  background: none;
  color: var(--primary);
}
.button-danger {
  border-color: var(--error);
  background: none;
  color: var(--error);
}

.segments {
  display: flex;
  outline: 1px solid var(--border);
  background: var(--surface);
}
.segments a {
  min-width: 44px;
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 44px;
  text-align: center;
  text-decoration: none;
}
.segments [aria-current='true'] {
  background: var(--primary-tint);
  color: var(--primary);
}

.field {
  display: grid;
  gap: 6px;
}
.field label,
.field-hint,
.field-error {
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}
.field label {
  font-weight: 500;
}
.field-error {
  color: var(--error);
}
.field-control {
  position: relative;
}
.field-control input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border-input);
  border-radius: 4px;
  background: var(--surface-inset);
  /* iOS zooms in on a focused input whose text is smaller. */
  font-size: 1rem;
}
.field-control input:not(:only-child) {
  padding-right: 5.5rem;
}
.field-control [aria-invalid='true'] {
  border-color: var(--error);
}
.field-control button {
  position: absolute;
  top: 0;
  right: 0;
  height: 100%;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.checkbox {
  display: flex;
  gap: 12px;
  min-height: 44px;
  font-size: 0.875rem;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}

.alert {
  padding: 12px;
  border: 1px solid;
  color: var(--error);
  font-size: 0.875rem;
}

body {
  --content-width: 52rem;
}
/* The direction marks in a user's text must not reorder the text around it. */
.user-text {
  unicode-bidi: isolate;
  white-space: pre-wrap;
}

.tabs {
  flex-wrap: wrap;
}
.tabs a {
  flex: 1 0 auto;
  padding: 0 6px;
}
.confirmation {
  padding: 12px;
  border: 1px solid var(--primary);
  background: var(--primary-tint);
  font-weight: 600;
}
.session {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 12px;
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.line a,
.rows a {
  font-weight: 600;
}
.tag {
  padding: 1px 6px;
  border: 1px solid var(--border);
  font-size: 0.75rem;
  font-weight: 500;
}
.tag-alert {
  border-color: currentColor;
  color: var(--error);
}
.excerpt {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.rows,
.thread {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.rows li {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.rows li + li,
.command + .command {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.thread li {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 12px;
  border: 1px solid var(--border);
  background: var(--surface-inset);
}
.thread .reply {
  align-self: flex-end;
}
.thread [aria-current='true'] {
  border: 2px solid var(--error);
}
.evidence {
  align-self: flex-start;
  max-width: 100%;
  max-height: 22rem;
}

.facts,
.command {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px 16px;
}
.facts dt {
  color: var(--foreground-secondary);
}
@media (width < 40rem) {
  .facts dt {
    margin-bottom: -8px;
    font-size: 0.8125rem;
  }
}
@media (width >= 40rem) {
  .facts {
    grid-template-columns: 14rem 1fr;
  }
  .command {
    grid-template-columns: 1fr 20rem;
    align-items: end;
  }
  .command .button {
    grid-column: 2;
  }
  .command > .field-hint {
    align-self: center;
  }
}

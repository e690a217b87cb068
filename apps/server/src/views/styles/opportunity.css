/* The Inter file alone is larger than the rest of this page, which is opened on metered data. */
body {
  font-family: system-ui, sans-serif;
}
.card {
  gap: 8px;
}
.hint {
  font-size: 0.8125rem;
}
.excerpt {
  white-space: pre-line;
}

.opportunity {
  border: 1px solid var(--border);
  background: var(--surface);
}
.opportunity > * {
  padding: 16px;
}
.opportunity > * + * {
  border-top: 1px solid var(--border);
}
.opportunity-header,
.opportunity-action {
  display: grid;
  gap: 8px;
}
.opportunity-header {
  padding-block: 24px;
  background: #12634d repeating-linear-gradient(90deg, #12634d 0 12.5%, #176a54 12.5% 25%);
  color: white;
}
.opportunity-type {
  color: #a8e6cf;
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.opportunity-club {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  font-weight: 600;
}
.badge {
  padding: 2px 8px;
  background: #a8e6cf;
  color: #192922;
  font-size: 0.75rem;
}
.badge-warning {
  background: #fbbf24;
}
.opportunity-date {
  font-size: 1.125rem;
  font-weight: 700;
}
.opportunity-date::first-letter {
  text-transform: uppercase;
}
.opportunity-facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.opportunity-facts > :nth-child(5) {
  grid-column: span 2;
}
.opportunity-facts dt {
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}
.opportunity-facts dd {
  font-weight: 600;
}

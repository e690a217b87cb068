.ticket {
  border: 1px solid var(--border);
  background: var(--surface);
}
.ticket > * {
  padding: 16px;
}
.ticket-warning {
  background: #fbbf24;
  color: #192922;
}
.ticket-warning strong {
  display: block;
  font-size: 1.25rem;
}
.ticket-header {
  padding-block: 24px;
  background: #12634d repeating-linear-gradient(90deg, #12634d 0 12.5%, #176a54 12.5% 25%);
  color: white;
}
.ticket-header h1 {
  margin: 4px 0 8px;
  font-size: 1.75rem;
}
.ticket-status {
  color: #a8e6cf;
  font-weight: 600;
}
.ticket dl {
  display: grid;
  gap: 12px;
}
.ticket dt,
.ticket h2 {
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.ticket dd {
  font-size: 1.0625rem;
  font-weight: 600;
}

.ticket-stub {
  position: relative;
  border-top: 2px dashed var(--border);
  text-align: center;
}
/* A notch at each end of the perforation. */
.ticket-stub::before,
.ticket-stub::after {
  content: '';
  position: absolute;
  top: -9px;
  width: 15px;
  height: 15px;
  border-top: 1px solid var(--border);
  border-right: 1px solid var(--border);
  background: var(--background);
}
.ticket-stub::before {
  left: -9px;
  rotate: 45deg;
}
.ticket-stub::after {
  right: -9px;
  rotate: 225deg;
}
.ticket-code {
  font-size: 2.25rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
}

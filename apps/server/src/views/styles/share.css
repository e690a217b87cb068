h1 {
  font-size: 1.375rem;
}
h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: inherit;
  font-weight: 600;
}
dt,
.details {
  color: var(--foreground-secondary);
  font-size: 0.8125rem;
}
dd {
  font-weight: 600;
}
video {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  margin-bottom: 8px;
  background: black;
}
.user-text {
  white-space: pre-line;
}
.flag {
  flex: none;
  width: 18px;
  height: 18px;
}

.identity {
  display: flex;
  align-items: center;
  gap: 16px;
}
.portrait {
  display: grid;
  flex: none;
  align-self: start;
  width: clamp(88px, 27vw, 136px);
  aspect-ratio: 4 / 5;
  place-items: center;
  border: 1px solid var(--border);
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 2rem;
  font-weight: 700;
  object-fit: cover;
}
.main-position,
.career-years {
  color: var(--primary);
  font-weight: 600;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 500;
}
.chips > *,
.tiles > * {
  padding: 6px 10px;
  border: 1px solid var(--border);
  background: var(--surface-inset);
}
.chips > * {
  display: flex;
  align-items: center;
  gap: 6px;
}
.chip-primary {
  border-color: var(--primary);
  background: var(--primary-tint);
  color: var(--primary);
}
.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tiles > * {
  flex: 1 0 max(7.5rem, 30%);
}

.positions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}
.positions div {
  flex: 1 1 18rem;
}
.positions svg {
  display: block;
}
.positions ol {
  min-width: 12rem;
  padding-left: 22px;
}
.positions li:first-child {
  font-weight: 600;
}

.career-entry {
  padding-left: 12px;
  border-left: 2px solid var(--border);
}
.career-years {
  font-size: 0.8125rem;
}
.statistics {
  display: flex;
  gap: 24px;
  margin: 4px 0;
}

h1 {
  font-size: clamp(1.25rem, 6.25vw, 1.5rem);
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
  max-height: 80vh;
  aspect-ratio: auto 16 / 9;
  margin-bottom: 8px;
  background: black;
}
.light-version {
  display: inline-block;
  padding: 12px 0;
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
  padding: 16px;
}
.portrait {
  display: grid;
  flex: none;
  align-self: start;
  width: clamp(88px, 27vw, 136px);
  aspect-ratio: 4 / 5;
  place-items: center;
  border: 1px solid var(--border);
  background: var(--background);
  color: var(--foreground-secondary);
  font-size: 2rem;
  font-weight: 700;
  object-fit: cover;
}
.main-position,
.career-years {
  color: var(--primary);
  font-weight: 600;
}

.header-statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 10px;
  border-top: 1px solid rgb(255 255 255 / 25%);
  background: rgb(0 0 0 / 20%);
  text-align: center;
}
.header-statistics div {
  display: flex;
  flex: auto;
  flex-direction: column-reverse;
}
.header-statistics dd {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.25;
}
.main-position,
.header-statistics dt {
  color: var(--pitch-accent);
}
.attributes div {
  display: grid;
  grid-template-columns: 2fr 3fr;
  align-items: baseline;
  gap: 12px;
  padding-block: 8px;
  border-top: 1px solid var(--border);
}
.attributes .flag {
  margin-right: 8px;
  vertical-align: -3px;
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

export const CV_STYLES = `
.flag { width: 10pt; height: 10pt; margin-right: 4pt; vertical-align: -1.5pt; border: var(--border); border-radius: 50%; }

.portrait { flex: none; width: 96pt; height: 120pt; object-fit: cover; background: var(--tint); color: var(--primary); font: 700 34pt/120pt Inter, sans-serif; text-align: center; }
.qr-code { flex: none; width: 88pt; padding: 8pt 8pt 6pt; background: white; color: var(--primary); font-size: 7pt; line-height: 1.25; text-align: center; }
.qr-code svg { margin-bottom: 5pt; }

.columns { display: flex; gap: 22pt; }
.columns section { flex: 1; min-width: 0; }
.columns section + section { flex: 0 0 40%; }
.attribute { display: flex; justify-content: space-between; gap: 10pt; padding: 4pt 0; border-bottom: var(--border); }
.attribute span { flex: none; color: var(--secondary); }
.attribute b { text-align: right; }
.objectives { margin-top: 6pt; }
.pitch { margin: 6pt 1pt 0 0; }
.legend { display: flex; flex-wrap: wrap; gap: 2pt 10pt; margin-top: 5pt; font-size: 8.5pt; }
.legend b { color: var(--primary); }

.years { width: 100pt; white-space: nowrap; }
td.years { color: var(--primary); font-weight: 700; }
.count { width: 44pt; padding-left: 12pt; padding-right: 0; text-align: right; white-space: nowrap; }
.total { break-before: avoid; }
.total td { border-bottom: 0; font-weight: 700; }
.total .secondary { font-weight: 400; }

li { display: inline-block; width: 50%; vertical-align: top; }
li a { display: flex; gap: 8pt; padding: 7pt 10pt 0 0; }
li svg { flex: none; width: 26pt; height: 26pt; }
li b { color: var(--primary); text-decoration: underline; }
li .multiline { text-align: left; }
`;

@import '../fonts.css';
@import './controls.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#eef0f3, #05080f);
  --card: light-dark(#fff, #111827);
  --muted: light-dark(#f4f5f7, #1f2937);
  --line: light-dark(#e5e7eb, #232d3f);
  --text: light-dark(#111827, #fafafa);
  --secondary: light-dark(#4b5563, #9ca3af);
  --brand: light-dark(#10b981, #34d399);
  --success: light-dark(#047857, #34d399);
  --warning: light-dark(#92400e, #fbbf24);
  --critical: light-dark(#b91c1c, #f87171);
}

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 20px 32px;
  background: var(--page);
  color: var(--text);
  font:
    13px/20px Poppins-Regular,
    sans-serif;
}

.phone {
  position: relative;
  width: 390px;
  height: clamp(640px, 100vh - 60px, 844px);
  border: 10px solid #262e3d;
  border-radius: 54px;
  overflow: hidden;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator, inside the safe-area insets. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 110px;
  height: 28px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8b95a5;
}

main {
  flex: 1 1 400px;
  max-width: 900px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

header,
.heading,
.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

header {
  padding: 12px 4px 20px;
}

h1,
h2,
h3 {
  margin: 0;
  font:
    14px/20px Poppins-SemiBold,
    sans-serif;
}

h1 {
  font-size: 24px;
  line-height: 32px;
}

h2 {
  font-size: 16px;
  line-height: 32px;
}

p,
small,
summary {
  display: block;
  margin: 0;
  color: var(--secondary);
}

small {
  font-size: 12px;
}

summary {
  display: list-item;
  margin-top: 12px;
  cursor: pointer;
}

[role='alert'] {
  color: var(--critical);
  overflow-wrap: anywhere;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(380px, 1fr));
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 16px 20px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
}

.row,
.unit {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
}

.switches {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-top: 8px;
}

.badge {
  padding: 3px 12px;
  border-radius: 16px;
  background: color-mix(in srgb, currentcolor 13%, transparent);
  color: var(--secondary);
  font:
    12px/20px Poppins-Medium,
    sans-serif;
  white-space: nowrap;
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.critical {
  color: var(--critical);
}

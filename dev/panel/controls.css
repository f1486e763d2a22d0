button,
select,
input[type='number'] {
  box-sizing: border-box;
  min-height: 32px;
  padding: 4px 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--muted);
  color: var(--text);
  font:
    13px/20px Poppins-Medium,
    sans-serif;
}

button,
select,
.switch {
  cursor: pointer;
}

button:hover {
  border-color: var(--brand);
}

.copy {
  color: var(--success);
}

.copy::after {
  content: '\f0c5' / '';
  margin-left: 8px;
  font-family: FontAwesome6Free-Solid;
  font-size: 11px;
}

.copy[data-copied='true']::after {
  content: '\f00c' / 'Copied';
}

.segments {
  display: flex;
  gap: 4px;
}

[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand);
  color: #0a0e1a;
}

.field {
  flex: 1;
  min-width: 0;
}

.field input {
  width: 100%;
  appearance: textfield;
}

.field input::-webkit-inner-spin-button {
  display: none;
}

.field input::placeholder {
  color: var(--secondary);
}

.switches .field {
  display: flex;
  flex-direction: row-reverse;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.switch {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.switch input {
  appearance: none;
  width: 32px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px 20px no-repeat #6b7280;
  cursor: inherit;
  transition: background 120ms;
}

.switch input:checked {
  background-color: var(--brand);
  background-position: right;
}

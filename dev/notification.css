/* The system's notification banner. */
.notification {
  position: fixed;
  z-index: 100000;
  inset: 8px 8px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-left: 6px solid #60a5fa;
  border-radius: 18px;
  background: #2b3140;
  color: #fafafa;
  box-shadow: 0 8px 24px #0006;
  font:
    13px/1.4 Poppins-Regular,
    sans-serif;
  cursor: pointer;
}

.notification strong {
  font-family: Poppins-SemiBold, sans-serif;
}

.notification[data-level='warning'] {
  border-color: #fbbf24;
}

.notification[data-level='critical'] {
  border-color: #f87171;
}

import { useState } from 'react';

export function CopyButton({ value }: { value: string }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      className="copy"
      title="Copy"
      data-copied={isCopied}
      onClick={() => navigator.clipboard.writeText(value).then(() => setIsCopied(true))}
      onBlur={() => setIsCopied(false)}
    >
      {value}
    </button>
  );
}

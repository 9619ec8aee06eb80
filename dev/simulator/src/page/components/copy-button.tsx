import { Check, Copy } from 'lucide-react';
import { useState, type ReactElement } from 'react';

interface CopyButtonProps {
  text: string;
}

export function CopyButton({ text }: CopyButtonProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button
      type="button"
      className="copy-button"
      aria-label={`Copy ${text}`}
      onClick={() => void copyText()}
      onBlur={() => setIsCopied(false)}
    >
      {text}
      {isCopied ? <Check /> : <Copy />}
    </button>
  );
}

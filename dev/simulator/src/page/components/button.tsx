import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  icon?: LucideIcon;
  variant?: 'primary' | 'text' | 'chip';
}

export function Button({
  icon: Icon,
  variant,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={clsx('button', variant && `is-${variant}`)}
      {...buttonProps}
    >
      {Icon && <Icon />}
      <span>{children}</span>
    </button>
  );
}

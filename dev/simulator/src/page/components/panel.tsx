import './controls.css';

import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface PanelProps {
  title: string;
  icon: LucideIcon;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Panel({
  title,
  icon: Icon,
  accessory,
  className,
  children,
}: PanelProps): ReactElement {
  return (
    <section className={clsx('panel', className)} aria-label={title}>
      <div className="panel-title">
        <Icon />
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}

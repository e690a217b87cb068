import type { ReactElement } from 'react';

/** A horizontal, swipeable list of pages that fills its parent. */
export interface PagerProps {
  /** Changing it scrolls to that page. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. All pages stay mounted. */
  children: ReactElement[];
}

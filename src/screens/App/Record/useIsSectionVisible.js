import { isSectionVisible } from '@domain/detailLevels';
import { useCompany } from '@hooks/useRecords';

/** Returns whether the company's level of detail shows an optional section of a work entry. */
export function useIsSectionVisible(section) {
  return isSectionVisible(useCompany().detailLevel, section);
}

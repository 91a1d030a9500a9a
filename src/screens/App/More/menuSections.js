import { faArrowRightArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowRightArrowLeft';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';

import { MASTER_DATA_ICONS } from '../MasterData/masterDataIcons';

/** Returns the sections of the More tab, each with the links that this user can follow. */
export function buildMenuSections({ isOwner, isSampleMode, hasSeveralCompanies }) {
  const linksBySection = {
    masterData: [
      { routeName: 'TaskTemplateList', icon: faListCheck },
      { routeName: 'MachineList', icon: MASTER_DATA_ICONS.machines },
      { routeName: 'StaffList', icon: MASTER_DATA_ICONS.staff },
      { routeName: 'ProductList', icon: MASTER_DATA_ICONS.products },
    ],
    business: [
      { routeName: 'Reports', icon: faChartColumn, isVisible: isOwner },
      { routeName: 'Import', icon: faFileImport, isVisible: isOwner },
      { routeName: 'Team', icon: faUsers, isVisible: isOwner },
      { routeName: 'DetailLevel', icon: faSliders, isVisible: isOwner },
      { routeName: 'CompanySettings', icon: faBuilding, isVisible: isOwner },
    ],
    personal: [
      { routeName: 'Preferences', icon: faCircleHalfStroke },
      { routeName: 'CompanySwitch', icon: faArrowRightArrowLeft, isVisible: hasSeveralCompanies },
      { routeName: 'ChangePassword', icon: faKey, isVisible: !isSampleMode },
      { routeName: 'About', icon: faCircleInfo },
    ],
  };

  return Object.entries(linksBySection)
    .map(([name, links]) => ({ name, links: links.filter(({ isVisible = true }) => isVisible) }))
    .filter(({ links }) => links.length > 0);
}

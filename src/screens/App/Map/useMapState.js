import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useHardwareBack } from '@components/organisms/useHardwareBack';
import { findContainingField } from '@domain/fieldIndex';
import { getFieldFocusBounds, getWorkspacePosition } from '@domain/mapFocus';
import { DEFAULT_RADIUS_KM, METERS_PER_KILOMETER } from '@domain/radius';
import { useMapFields } from '@hooks/useMapFields';
import { useCompany } from '@hooks/useRecords';

import { useMapFocus } from './useMapFocus';

const INITIAL_VIEW = { selectedFieldId: null, isListOpen: false, isRadiusOpen: false };

/** The state of the Map screen and its transitions. routeParams may name a field to show. */
export function useMapState(position, routeParams) {
  const fields = useMapFields();
  const company = useCompany();
  const isFocused = useIsFocused();
  const [view, setView] = useState(INITIAL_VIEW);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [appliedParams, setAppliedParams] = useState(undefined);
  const radiusMeters = radiusKm * METERS_PER_KILOMETER;
  const workspacePosition = useMemo(() => getWorkspacePosition(company, fields), [company, fields]);
  const focus = useMapFocus({ fields, position, workspacePosition, radiusMeters });
  const selectedField = fields.get(view.selectedFieldId);

  function selectField(selectedFieldId) {
    setView({ ...view, selectedFieldId, isRadiusOpen: false });
    focus.stopFollowing();
  }

  function showField(field) {
    selectField(field.id);
    focus.showBounds(getFieldFocusBounds(field));
  }

  function showList({ isRadiusOpen = false } = {}) {
    setView({ selectedFieldId: null, isListOpen: true, isRadiusOpen });
    focus.followRadius();
  }

  function resetView() {
    setView(INITIAL_VIEW);
    focus.followPosition();
  }

  /** Closes the topmost of the radius slider, the selected field and the list. */
  function goBack() {
    const isListCovered = view.isRadiusOpen || Boolean(selectedField);
    setView({ ...INITIAL_VIEW, isListOpen: view.isListOpen && isListCovered });
  }

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (fields.has(routeParams?.fieldId)) {
      showField(fields.get(routeParams.fieldId));
    }
  }

  useHardwareBack(goBack, isFocused && (view.isListOpen || Boolean(selectedField)));

  return {
    hasFields: fields.size > 0,
    currentField: position && findContainingField(fields, position),
    selectedField,
    workspacePosition,
    isListOpen: view.isListOpen,
    isRadiusOpen: view.isRadiusOpen && Boolean(position),
    radiusKm,
    radiusMeters,
    focus,
    setRadiusKm,
    selectField,
    showField,
    showList,
    closeCard: () => setView({ ...INITIAL_VIEW, isListOpen: true }),
    toggleRadius: () => (view.isRadiusOpen ? goBack() : showList({ isRadiusOpen: true })),
    resetView,
    goBack,
  };
}

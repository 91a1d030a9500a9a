import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';

import { ToolButton } from './ToolButton';

export function BoundaryToolbar({ draft, isWalking, onStartWalking, onStopWalking, onDone }) {
  const { t } = useTranslation('map');
  const isEmpty = draft.vertexCount === 0;
  if (isWalking) {
    return <Button label={t('editor.stopWalking')} icon={faStop} onPress={onStopWalking} />;
  }

  return (
    <Row>
      {!draft.isFinished && <ToolButton icon={faPersonWalking} label={t('editor.walk')} onPress={onStartWalking} />}
      {draft.hasSelection ? (
        <ToolButton
          icon={faCircleMinus}
          label={t('actions.remove')}
          color="error"
          onPress={draft.removeSelectedVertex}
        />
      ) : (
        <ToolButton icon={faEraser} label={t('editor.clear')} isDisabled={isEmpty} onPress={draft.clearVertices} />
      )}
      <Button
        flex={1}
        label={t('actions.done')}
        icon={faCheck}
        isDisabled={!isEmpty && draft.areaHa === null}
        onPress={onDone}
      />
    </Row>
  );
}

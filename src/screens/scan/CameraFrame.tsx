import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { ViewfinderHandle } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import AnalysedPhoto from './AnalysedPhoto';
import CameraIntro from './CameraIntro';
import ProgressPill from './ProgressPill';
import PhotoFrame from './PhotoFrame';
import type { CameraState } from './useCamera';

interface CameraFrameProps {
  cameraState: CameraState;
  viewfinderRef: Ref<ViewfinderHandle>;
  /** The photo being analysed. It covers the viewfinder, which stays mounted but inactive. */
  photoUri: string | null;
  errorNotice: ReactNode;
}

export default function CameraFrame({
  cameraState: { status, markReady, markUnavailable },
  viewfinderRef,
  photoUri,
  errorNotice,
}: CameraFrameProps): ReactElement {
  const { Viewfinder } = useServices().camera;
  const isFocused = useIsFocused();
  const isAnalysing = photoUri !== null;

  function renderOverlay(): ReactElement | null {
    if (isAnalysing) {
      return <ProgressPill text="Looking for food…" />;
    }
    if (status === 'starting') {
      return <ProgressPill text="Starting the camera…" />;
    }
    return status === 'ready' ? null : <CameraIntro />;
  }

  const background = (
    <>
      {(status === 'starting' || status === 'ready') && (
        <Viewfinder
          ref={viewfinderRef}
          isActive={isFocused && !isAnalysing}
          onReady={markReady}
          onUnavailable={markUnavailable}
        />
      )}
      {isAnalysing && <AnalysedPhoto uri={photoUri} />}
    </>
  );
  return (
    <PhotoFrame background={background}>
      {renderOverlay()}
      {errorNotice}
    </PhotoFrame>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewEnvironment } from '../environment';
import { type Sample, SAMPLES } from '../samples';

function selectSample({ device, inMemoryApi }: PreviewEnvironment, sample: Sample): void {
  device.setState({ cameraPhotoUri: sample.uri });
  if (inMemoryApi) {
    inMemoryApi.nextReading = sample.reading;
  }
}

export function CameraControls({ environment }: { environment: PreviewEnvironment }): ReactElement {
  const photoUri = useStore(environment.device, (state) => state.cameraPhotoUri);

  function selectFile(file: File | undefined): void {
    if (file) {
      environment.device.setState({ cameraPhotoUri: URL.createObjectURL(file) });
    }
  }

  return (
    <fieldset>
      <legend>Point the camera at</legend>
      <div className="samples">
        {SAMPLES.map((sample) => (
          <button
            aria-pressed={sample.uri === photoUri}
            key={sample.name}
            onClick={() => selectSample(environment, sample)}
          >
            <img alt="" src={sample.uri} />
            {sample.name}
          </button>
        ))}
      </div>
      <label>
        Photo from disk
        <input
          accept="image/*"
          onChange={({ target }) => selectFile(target.files?.[0])}
          type="file"
        />
      </label>
    </fieldset>
  );
}

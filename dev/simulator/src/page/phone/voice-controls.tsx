import { formatPhrase } from '@gatepost/dev-stand-ins/phone/voice/spoken-phrase';
import { LayoutGrid, Mic, SquareArrowOutUpRight } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { InlineForm } from '../components/inline-form.tsx';
import { runPhoneControl } from './phone-actions.ts';

interface VoiceControlsProps {
  phone: PhoneSnapshot;
}

export function VoiceControls({ phone }: VoiceControlsProps): ReactElement {
  const { catalog, tileGateId } = phone.voiceStorage;
  const shortcutGates = phone.platform === 'android' ? catalog : [];

  function speakPhrase(phrase: string): void {
    runPhoneControl(phone, (controls) => controls.speakPhrase(phrase));
  }

  return (
    <>
      <InlineForm
        label="Voice phrase"
        placeholder="Open Front gate with Gatepost"
        submitLabel="Say"
        submitIcon={Mic}
        onSubmit={speakPhrase}
      />
      <div className="row">
        {catalog.length === 0 && (
          <p className="hint">
            Add a gate under Voice assistant in the app, then close the app and
            say its phrase.
          </p>
        )}
        {catalog.map((gate) => (
          <Button
            key={gate.gateId}
            variant="chip"
            icon={Mic}
            onClick={() => speakPhrase(formatPhrase(gate))}
          >
            {formatPhrase(gate)}
          </Button>
        ))}
        {shortcutGates.map(({ gateId, spokenName }) => (
          <Button
            key={gateId}
            variant="chip"
            icon={SquareArrowOutUpRight}
            onClick={() =>
              runPhoneControl(phone, ({ launchShortcut }) =>
                launchShortcut(gateId)
              )
            }
          >
            {spokenName} shortcut
          </Button>
        ))}
        {tileGateId && (
          <Button
            variant="chip"
            icon={LayoutGrid}
            onClick={() => runPhoneControl(phone, ({ tapTile }) => tapTile())}
          >
            Quick Settings tile
          </Button>
        )}
      </div>
    </>
  );
}

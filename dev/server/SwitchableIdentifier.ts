/** An Identifier that delegates to the real models or to the FakeIdentifier, as the panel chooses. */
import type {
  IdentifierCandidate,
  IdentifyMode,
} from '../../src/types/identification';
import type { Identifier, IdentifyRequest } from '../../src/types/identifier';
import { FakeIdentifier } from './FakeIdentifier';
import type { FakeScenario } from './fakeScenarios';

export class SwitchableIdentifier implements Identifier {
  scenario: FakeScenario | 'real' = 'real';
  /** The state of the real models, displayed in the panel. */
  statusMessage = '';

  constructor(public realIdentifier: Identifier) {}

  get modes(): readonly IdentifyMode[] {
    return this.getActiveIdentifier().modes;
  }

  identifyImage(
    request: IdentifyRequest,
    signal: AbortSignal,
  ): Promise<IdentifierCandidate[]> {
    return this.getActiveIdentifier().identifyImage(request, signal);
  }

  private getActiveIdentifier(): Identifier {
    return this.scenario === 'real'
      ? this.realIdentifier
      : new FakeIdentifier(this.scenario);
  }
}

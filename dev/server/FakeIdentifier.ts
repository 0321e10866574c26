/** An Identifier that returns the predefined result of its current scenario. */
import { once } from 'node:events';
import {
  IDENTIFY_MODES,
  type IdentifierCandidate,
} from '../../src/types/identification';
import type { Identifier, IdentifyRequest } from '../../src/types/identifier';
import { CANDIDATES_BY_SCENARIO, type FakeScenario } from './fakeScenarios';

export class FakeIdentifier implements Identifier {
  readonly modes = IDENTIFY_MODES;

  constructor(public scenario: FakeScenario = 'fixed') {}

  async identifyImage(
    _request: IdentifyRequest,
    signal: AbortSignal,
  ): Promise<IdentifierCandidate[]> {
    if (this.scenario === 'failure') {
      throw new Error('injected failure: scenario is "failure"');
    }
    if (this.scenario === 'timeout') {
      await once(signal, 'abort');
      throw signal.reason;
    }
    return CANDIDATES_BY_SCENARIO[this.scenario];
  }
}

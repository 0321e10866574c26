/** Shows the state of the models, and switches between them and the fake scenarios. */
import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { FAKE_SCENARIOS } from '../../server/fakeScenarios';

interface IdentifierStatus {
  scenario: string;
  message: string;
}

const STATUS_URL = '/preview/identifier';
const POLL_INTERVAL_MS = 3000;

export default function IdentifierPanel(): ReactElement {
  const [status, setStatus] = useState<IdentifierStatus>({
    scenario: 'real',
    message: '',
  });

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      setStatus((await axios.get(STATUS_URL)).data);
    }
    refreshStatus();
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function handleScenarioChange(scenario: string): Promise<void> {
    setStatus((await axios.put(STATUS_URL, { scenario })).data);
  }

  return (
    <>
      <label>
        Identification
        <select
          value={status.scenario}
          onChange={event => handleScenarioChange(event.target.value)}
        >
          <option value="real">Real models</option>
          {FAKE_SCENARIOS.map(scenario => (
            <option key={scenario} value={scenario}>
              Scripted: {scenario}
            </option>
          ))}
        </select>
      </label>
      <p role="status">{status.message}</p>
    </>
  );
}

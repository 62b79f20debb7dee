import type { Role, Session } from '@/api/api-types';

import { createLogWriter } from '../stack/log-file';
import { findFreePort } from '../stack/ports';
import { startApi } from '../stack/server-processes';
import { startTemporaryStack } from '../stack/server-stack';

const SIMULATION_ENTRY = { directory: 'dev/simulation', factory: 'simulation_app:create_simulation_app' };

export interface SimulatedSite {
  id: string;
  studyId: string;
  /** One for each requested role, in the same order. */
  sessions: Session[];
}

/** Two API processes on one database. The second also has the routes of `simulation_app.py`. */
export interface SimulationServer {
  apiUrls: [string, string];
  createSite(roles: Role[]): Promise<SimulatedSite>;
  /** Returns a session that started `ageMinutes` ago and has not been used since. */
  createSession(userId: string, ageMinutes: number): Promise<Session>;
  backUpSite(siteId: string): Promise<void>;
  /** Restores the last backup and runs `mark-restored`, for one site. */
  restoreSite(siteId: string): Promise<void>;
  /** Runs `verify-audit` for one site. */
  listAuditProblems(siteId: string): Promise<string[]>;
  stopServer(): Promise<void>;
}

export async function startSimulationServer(): Promise<SimulationServer> {
  const stack = await startTemporaryStack();
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const options = { environment: stack.environment, onOutputLine: createLogWriter(`simulation_${port}`) };
  const api = await startApi('127.0.0.1', port, options, SIMULATION_ENTRY);

  async function callRoute<Reply>(path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(`${apiUrl}/simulation${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST /simulation${path} returned ${response.status}: ${text}`);
    return JSON.parse(text) as Reply;
  }

  return {
    apiUrls: [stack.apiUrl, apiUrl],
    createSite: (roles) => callRoute('/sites', roles),
    createSession: (userId, ageMinutes) => callRoute(`/users/${userId}/sessions?age_minutes=${ageMinutes}`),
    backUpSite: (siteId) => callRoute(`/sites/${siteId}/backup`),
    restoreSite: (siteId) => callRoute(`/sites/${siteId}/restore`),
    listAuditProblems: (siteId) => callRoute(`/sites/${siteId}/verify`),
    async stopServer() {
      await api.killProcess();
      await stack.stopStack();
    },
  };
}

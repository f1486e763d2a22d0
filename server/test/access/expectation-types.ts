import type { ClientMessage, ServerMessage } from '../../src/modules/realtime/messages.js';
import type { SignedInClient } from '../test-server.js';
import type { AccessFixture, OutsiderRole } from './access-fixture.js';

type Awaitable<Value> = Value | Promise<Value>;

export interface RouteRequest {
  /** Someone who may make this request. Their success proves that the refusals are about access. */
  insider: SignedInClient;
  /** Replaces the path's parameter. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
  /** For a `body` that nobody may send, such as the serial of a claimed gateway. */
  insiderBody?: object;
}

export interface RouteExpectation {
  /** The status for another operator, another organization's dispatcher and an unassigned technician. */
  outsiders: number | Record<OutsiderRole, number>;
  /** Defaults to 401. */
  anonymous?: number;
  /** Outsiders who may read what `prepare` creates, as a technician reads the organization's news. */
  sharedWith?: OutsiderRole[];
  /** Creates the resource, and returns a valid request for it. */
  prepare(fixture: AccessFixture): Awaitable<RouteRequest>;
}

export interface ServerMessageExpectation {
  recipient: 'operator' | 'dispatcher' | 'technician';
  sharedWith?: OutsiderRole[];
  /** Makes the server send the message. */
  trigger(fixture: AccessFixture): unknown;
}

export interface ClientMessageExpectation {
  /** The types of what an outsider receives after authenticating and sending the message. */
  replies: ServerMessage['type'][];
  prepare(fixture: AccessFixture): Awaitable<ClientMessage>;
}

/** What each file in `expectations/` exports as `expectations`. */
export interface AccessExpectations {
  /** By method and path, as in `GET /stations/{id}`. */
  routes?: Record<string, RouteExpectation | RouteExpectation[]>;
  /** By type, or by `resource.changed RESOURCE`. A reply is covered by its client message. */
  serverMessages?: Record<string, ServerMessageExpectation>;
  clientMessages?: Record<string, ClientMessageExpectation>;
}

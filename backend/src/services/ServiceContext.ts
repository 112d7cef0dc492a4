import type { ServerConfig } from '../config';
import type { Repositories } from '../repositories/Repositories';
import type { Mailer } from './mailer';
import type { Signer } from './signer';

export interface ServiceContext {
  config: ServerConfig;
  repositories: Repositories;
  mailer: Mailer;
  signer: Signer;
  getTimeMs: () => number;
}

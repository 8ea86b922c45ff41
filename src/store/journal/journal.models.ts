import type {Repository} from '../../database/repository';
import type {FileStore} from '../../device/file-store';

/** Everything that a use case may touch. */
export interface Journal extends Repository {
  files: FileStore;
}

export type UseCase<Input, Result> = (
  journal: Journal,
  input: Input,
) => Promise<Result>;

export interface Tokens {
  userId: string;
  sessionToken: string;
  /** Absent in a browser, where an HttpOnly cookie holds it. */
  refreshToken?: string;
}

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** For a browser, where no token may sit in storage that scripts can read. */
export function tokensInMemory(): TokenStore {
  let held: Tokens | null = null;
  return {
    read: async () => held,
    write: async tokens => void (held = tokens),
    clear: async () => void (held = null),
  };
}

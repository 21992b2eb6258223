import {
  logOut,
  useApiClientFactory,
  useSession,
  useSessionStorage,
  type ApiClient,
  type Session,
  type User,
} from "../../api";
import { useDatabase } from "../../database";
import { sealOwnedRows } from "../sync";

export function useSessionActions() {
  const database = useDatabase();
  const { session } = useSession();
  const createClient = useApiClientFactory();
  const { isCurrentToken, saveSession, clearSession } = useSessionStorage();

  /** Best effort: offline, the token is forgotten and later expires on the server. */
  async function revokeToken(token: string): Promise<void> {
    await logOut(createClient(token)).catch(() => {});
  }

  /** Does not wait for the server, so that it works offline. */
  async function signOut(): Promise<void> {
    if (session) {
      await sealOwnedRows(database, session.user.id);
      await clearSession();
      void revokeToken(session.token);
    }
  }

  async function startSession({ token, user }: Session): Promise<void> {
    if (session?.token !== token) {
      await signOut();
    }
    await saveSession({ token, user });
  }

  /** Sends `request` in the current session and stores the user that it returns. */
  async function updateUser(request: (client: ApiClient) => Promise<User>): Promise<User> {
    const user = await request(createClient(session?.token));
    if (session && isCurrentToken(session.token)) {
      await saveSession({ token: session.token, user });
    }
    return user;
  }

  return { startSession, signOut, revokeToken, updateUser };
}

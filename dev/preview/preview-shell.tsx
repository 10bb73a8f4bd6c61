import axios from "axios";
import { useEffect, useState, type CSSProperties, type ReactNode } from "react";
import { buildSessionStorage } from "@/dev/build-session-storage";
import { DEMO_LOGINS } from "@/dev/demo/demo-logins";
import type { RecordedPush } from "@/dev/fake-push-gateway";
import type { ReceivedEmail } from "@/dev/mailbox";
import { LIGHT_COLORS } from "@/shared/brand";
import type { SignInResult } from "@/shared/schemas/auth";

export const MIN_SHELL_WIDTH = 800;

const POLLING_INTERVAL_MS = 1500;
const MAX_LISTED_COUNT = 30;

/** Polls `url` and returns its latest items, newest first, each with its index in the full list. */
function usePolledList<Item>(url: string): { entries: [number, Item][]; isUnreachable: boolean } {
  const [items, setItems] = useState<Item[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      axios.get<Item[]>(url).then(
        ({ data }) => setItems(data),
        () => setItems(null),
      );
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return { entries: [...(items ?? []).entries()].slice(-MAX_LISTED_COUNT).reverse(), isUnreachable: items === null };
}

function MailboxPanel({ toolsUrl }: { toolsUrl: string }): ReactNode {
  const { entries, isUnreachable } = usePolledList<ReceivedEmail>(`${toolsUrl}/emails`);
  return (
    <section style={styles.list}>
      <h2 style={styles.heading}>Mailbox</h2>
      {entries.length === 0 && (
        <span style={styles.secondary}>
          {isUnreachable ? "Waiting for the API." : "Sign-in codes and other emails arrive here."}
        </span>
      )}
      {entries.map(([index, email]) => (
        <details key={index} style={styles.item}>
          <summary style={styles.summary}>
            <b>{email.subject}</b> <span style={styles.secondary}>to {email.to}</span>
          </summary>
          <iframe title={email.subject} sandbox="" srcDoc={email.html} loading="lazy" style={styles.email} />
        </details>
      ))}
    </section>
  );
}

function PushPanel({ toolsUrl }: { toolsUrl: string }): ReactNode {
  const { entries } = usePolledList<RecordedPush>(`${toolsUrl}/pushes`);
  return (
    <section style={{ ...styles.list, flex: "0 1 auto", maxHeight: "25%" }}>
      <h2 style={styles.heading}>Push notifications</h2>
      {entries.length === 0 && <span style={styles.secondary}>Recorded once a user turns on notifications.</span>}
      {entries.map(([index, push]) => (
        <div key={index} style={styles.item}>
          <b>{push.title}</b> <span style={styles.secondary}>{push.body}</span>
        </div>
      ))}
    </section>
  );
}

/** Shows the app at phone width, beside the test logins and what the server has sent. */
export function PreviewShell({ toolsUrl }: { toolsUrl: string }): ReactNode {
  const [isSwitchingUser, setIsSwitchingUser] = useState(false);

  async function signIn(email: string): Promise<void> {
    // The running app is removed first, because it would write its own session back to the storage.
    setIsSwitchingUser(true);
    try {
      const { data } = await axios.post<SignInResult>(`${toolsUrl}/sessions`, { email });
      localStorage.clear();
      for (const [key, value] of buildSessionStorage(data)) localStorage.setItem(key, value);
    } finally {
      setIsSwitchingUser(false);
    }
  }

  return (
    <main style={styles.page}>
      <div style={styles.phone}>
        {!isSwitchingUser && <iframe title="Dayleaf" src={window.location.href} style={styles.app} />}
      </div>
      <aside style={styles.sidebar}>
        <section style={{ ...styles.list, flex: "none" }}>
          <h2 style={styles.heading}>Test logins</h2>
          <div style={styles.logins}>
            {Object.values(DEMO_LOGINS).map(({ role, email }) => (
              <button key={email} style={styles.login} onClick={() => signIn(email)}>
                <b>{role}</b>
                <br />
                {email}
              </button>
            ))}
          </div>
        </section>
        <MailboxPanel toolsUrl={toolsUrl} />
        <PushPanel toolsUrl={toolsUrl} />
      </aside>
    </main>
  );
}

const PANEL_HEIGHT = "min(844px, 100vh - 48px)";

const styles = {
  page: {
    display: "flex",
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    font: "14px/20px system-ui, sans-serif",
    color: LIGHT_COLORS.text,
    background: LIGHT_COLORS.divider,
  },
  phone: {
    width: 390,
    height: PANEL_HEIGHT,
    overflow: "hidden",
    border: `8px solid ${LIGHT_COLORS.text}`,
    borderRadius: 32,
    background: LIGHT_COLORS.forest,
  },
  app: { width: "100%", height: "100%", border: 0 },
  sidebar: {
    display: "flex",
    flexDirection: "column",
    gap: 12,
    width: "min(440px, 100vw - 470px)",
    height: PANEL_HEIGHT,
  },
  list: { flex: 1, overflowY: "auto", padding: 16, borderRadius: 16, background: LIGHT_COLORS.card },
  heading: { margin: "0 0 8px", fontSize: 16 },
  logins: { display: "grid", gridTemplateColumns: "1fr 1fr", gap: 8 },
  login: {
    padding: 10,
    border: 0,
    borderRadius: 12,
    font: "inherit",
    textAlign: "left",
    cursor: "pointer",
    color: LIGHT_COLORS.primaryText,
    background: LIGHT_COLORS.fill,
  },
  item: { padding: "8px 0", borderTop: `1px solid ${LIGHT_COLORS.divider}` },
  summary: { cursor: "pointer" },
  secondary: { color: LIGHT_COLORS.textSecondary },
  email: { width: "100%", height: 420, marginTop: 8, border: 0 },
} satisfies Record<string, CSSProperties>;

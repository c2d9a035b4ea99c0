import type { PhonePlatform } from './fakeLocation';

interface Request {
  identifier: string;
  content: { title: string; body: string };
  trigger: { date?: number; channelId?: string } | null;
}

interface Handler {
  handleNotification: () => Promise<{ shouldShowList: boolean }>;
}

/** The system behind expo-notifications. It outlasts the app's process; the handler does not. */
export class FakeNotifications {
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  /** What the learner will answer, and how often they were asked. */
  answer: 'granted' | 'denied' = 'granted';
  questions = 0;
  handler: Handler | null = null;
  readonly waiting = new Map<string, Request>();
  readonly shown = new Map<string, Request>();
  /** The title of each notification that was announced, on Android in a channel of the app. */
  readonly heard: string[] = [];
  private readonly channels = new Set<string>();

  constructor(private readonly phone: { platform: PhonePlatform; inFront: boolean }) {}

  get shownTitles(): string[] {
    return [...this.shown.values()].map(({ content }) => content.title);
  }

  async showDue(): Promise<void> {
    for (const [id, request] of this.waiting) {
      if (request.trigger!.date! > Date.now()) continue;
      this.waiting.delete(id);
      await this.show(request);
    }
  }

  readonly module = {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (handler: Handler) => void (this.handler = handler),
    setNotificationChannelAsync: async (id: string) => void this.channels.add(id),
    getPermissionsAsync: async () => ({ granted: this.permission === 'granted' }),
    requestPermissionsAsync: async () => {
      const canAsk = this.phone.platform === 'ios' || this.channels.size > 0;
      if (this.permission === 'undetermined' && canAsk) {
        this.questions++;
        this.permission = this.answer;
      }
      return this.module.getPermissionsAsync();
    },
    scheduleNotificationAsync: async (request: Request) => {
      if (request.trigger?.date === undefined) await this.show(request);
      else this.waiting.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...this.waiting.values()],
    getPresentedNotificationsAsync: async () =>
      [...this.shown.values()].map((request) => ({ request })),
    cancelScheduledNotificationAsync: async (id: string) => void this.waiting.delete(id),
    dismissNotificationAsync: async (id: string) => void this.shown.delete(id),
    getDevicePushTokenAsync: () => Promise.reject(new Error('No push credentials')),
  };

  private async show(request: Request): Promise<void> {
    if (this.permission !== 'granted') return;
    if (this.phone.inFront && !(await this.handler?.handleNotification())?.shouldShowList) return;
    this.shown.set(request.identifier, request);
    if (this.phone.platform === 'ios' || this.channels.has(request.trigger?.channelId ?? ''))
      this.heard.push(request.content.title);
  }
}

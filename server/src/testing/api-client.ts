import type { Page } from '@barbershop/rules/protocol';

export interface Answer<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

/** A plain HTTP client of the API, for tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** Answers whatever the status. */
  async send<Body = Record<string, unknown>>(
    method: string,
    path: string,
    body?: unknown,
    mayRenew = true,
  ): Promise<Answer<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.accessToken && {
          authorization: `Bearer ${this.accessToken}`,
        }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const text = await response.text();
    if (status === 401 && mayRenew && (await this.renew())) {
      return this.send(method, path, body, false);
    }
    return { status, headers, body: JSON.parse(text || 'null') };
  }

  /** These throw unless the request succeeds. */
  get<Body>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return this.succeed('POST', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.succeed('PATCH', path, body);
  }

  delete(path: string): Promise<null> {
    return this.succeed('DELETE', path);
  }

  /** Every page of a list. */
  async list<Item>(path: string): Promise<Item[]> {
    const items: Item[] = [];
    const joiner = path.includes('?') ? '&' : '?';
    for (let after = ''; ;) {
      const page = await this.get<Page<Item>>(path + after);
      items.push(...page.items);
      if (page.next === null) return items;
      after = `${joiner}after=${encodeURIComponent(page.next)}`;
    }
  }

  /** Gets a new access token after a 401, if it can. */
  protected async renew(): Promise<boolean> {
    return false;
  }

  private async succeed<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const answer = await this.send<Body>(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(
      `${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`,
    );
  }
}

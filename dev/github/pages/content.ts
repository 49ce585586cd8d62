import {Hono} from 'hono';
import {html} from 'hono/html';
import type {Host} from '../host';
import {commentsOf} from '../world/conversations';
import {referenceTo} from '../world/find';
import {page} from './layout';

/** Plain pages for "Open on GitHub" to land on. */
export const contentPages = ({world}: Host) =>
  new Hono()
    .get('/:kind/:login/projects/:number', c => {
      const {login, number} = c.req.param();
      const project = world.projects.find(
        known => known.owner.login === login && known.number === Number(number),
      );
      return project
        ? c.html(
            page(
              project.title,
              html`<ol>
                ${project.items.map(({content}) => html`<li>${content.title}</li>`)}
              </ol>`,
            ),
          )
        : c.notFound();
    })
    .get('/:owner/:name/:kind/:number/:tab?', c => {
      const {owner, name, kind, number} = c.req.param();
      const issuable = world.repositories
        .get(`${owner}/${name}`.toLowerCase())
        ?.issuables.get(Number(number));
      if (!issuable || !['issues', 'pull'].includes(kind)) {
        return c.notFound();
      }
      const writings = [issuable, ...commentsOf(issuable)].map(
        ({author, body}) =>
          html`<section>
            <h2>${author?.login ?? 'ghost'}</h2>
            <pre>${body}</pre>
          </section>`,
      );
      return c.html(
        page(
          issuable.title,
          html`<p>${referenceTo(issuable)} · ${issuable.state.toLowerCase()}</p>
            ${writings}`,
        ),
      );
    });

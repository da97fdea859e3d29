FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build
RUN npm ci --omit=dev --workspace server

FROM node:20-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production MEDIA_DIR=/photos
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/server/package.json server/
COPY --from=build /app/server/migrations server/migrations
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/mobile/dist mobile/dist
RUN install -d -o node /photos
USER node
EXPOSE 4000
HEALTHCHECK --interval=10s CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((r) => process.exit(r.ok ? 0 : 1))"]
# Not through npm, so that SIGTERM reaches the server.
CMD ["node", "server/dist/index.js"]

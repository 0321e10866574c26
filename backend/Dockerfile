# NOT YET BUILT: this file has never been run through Docker.
# From the repository root: docker build -f backend/Dockerfile -t pugmark-backend .
FROM node:20-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production MODEL_DIRECTORY=/app/models MEDIA_DIRECTORY=/app/media

COPY package.json package-lock.json .npmrc ./
COPY backend/package.json backend/
COPY publisher/package.json publisher/
COPY vision/package.json vision/
RUN npm ci --omit=dev --ignore-scripts --workspace backend --workspace vision \
  && npm cache clean --force

COPY src/domain src/domain
COPY src/types src/types
COPY vision vision
RUN node --import tsx vision/commands/downloadModels.ts && mkdir media
COPY backend backend

USER node
EXPOSE 8000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 8000}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
# Node runs directly, not through npm, so that it receives SIGTERM and drains.
CMD ["node", "--import", "tsx", "backend/main.ts"]

openapi: 3.0.3
info:
  title: Cardloft API
  version: 1.0.0
  description: |
    Timestamps are epoch milliseconds. Every error has the body `Error`. Any operation can fail with
    400 `invalid_request`, 413 `payload_too_large`, 429 `rate_limited` (with `Retry-After` in
    seconds) or 500 `internal_error`, and any that needs a token with 401 `unauthorized`.

    Card images are at `/media/cards/{grid|full}/{cardId}.jpg`, and `{cardId}-back.jpg` for a back
    face.

    `/draft-socket` is a WebSocket that carries one JSON message per text frame:
    `DraftClientMessage` from the app and `DraftServerMessage` from the server.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }

  /ready:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that PostgreSQL answers
      description: >-
        Fails with 503 `unavailable`.
      security: []
      responses:
        "200":
          description: The process can serve requests.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }

  /flags:
    get:
      operationId: getFlags
      tags: [flags]
      summary: Get the feature flags
      security: []
      responses:
        "200":
          description: Every flag. A flag that was never set is enabled.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FeatureFlags" }
        default: { $ref: "#/components/responses/Error" }

  /auth/signup:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Create an account and sign in
      description: >-
        Also mails a link that verifies the address. Fails with 400 `invalid_email`,
        400 `invalid_password` or 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "201":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/login:
    post:
      operationId: logIn
      tags: [accounts]
      summary: Sign in with a password
      description: >-
        Fails with 400 `invalid_email` or 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Error" }

  /auth/magic:
    post:
      operationId: sendMagicLink
      tags: [accounts]
      summary: Mail a sign-in link
      description: >-
        The link, `PUBLIC_URL/auth/link?token=TOKEN`, leads to a page that opens
        `cardloft://auth/magic?token=TOKEN`. Fails with 400 `invalid_email` or
        503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MagicLinkRequest" }
      responses:
        "204":
          description: The link was mailed, whether or not an account exists.
        default: { $ref: "#/components/responses/Error" }

  /auth/magic/redeem:
    post:
      operationId: redeemMagicLink
      tags: [accounts]
      summary: Use a mailed link
      description: >-
        Creates the account when the address has none. With a bearer token of the link's
        account, it only verifies the address. Otherwise, if the address was unverified, it ends
        the account's other sessions and clears its password. An invalid bearer token is
        ignored. Fails with 400 `invalid_link`.
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MagicLinkRedemption" }
      responses:
        "200":
          description: The session of the link's account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MagicLinkSession" }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout:
    post:
      operationId: logOut
      tags: [accounts]
      summary: Revoke the bearer token
      responses:
        "204":
          description: The token is revoked.
        default: { $ref: "#/components/responses/Error" }

  /account:
    get:
      operationId: getAccount
      tags: [accounts]
      summary: Get the signed-in user
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateAccount
      tags: [accounts]
      summary: Set the display name
      description: >-
        Fails with 400 `invalid_display_name`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccountUpdate" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Delete the account, its sessions and all its rows
      responses:
        "204":
          description: The account is deleted.
        default: { $ref: "#/components/responses/Error" }

  /account/password:
    put:
      operationId: setPassword
      tags: [accounts]
      summary: Set the password and end the account's other sessions
      description: >-
        Fails with 400 `invalid_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordUpdate" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /account/receipts:
    post:
      operationId: redeemReceipt
      tags: [accounts]
      summary: Grant Premium for a store receipt
      description: >-
        Fails with 400 `invalid_receipt`, 409 `receipt_already_used` (by another account) or
        503 `billing_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Receipt" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Error" }

  /sync:
    get:
      operationId: pullRows
      tags: [sync]
      summary: Get the rows that changed after a cursor
      description: >-
        Fails with 400 `invalid_cursor` when this server did not issue `since` to this user; the
        client then starts again without `since`.
      parameters:
        - name: since
          in: query
          description: The `cursor` of an earlier response. Omit it to get every row.
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
      responses:
        "200":
          description: At most 5,000 rows and about 4 MiB, in commit order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: pushRows
      tags: [sync]
      summary: Store changed rows
      description: >-
        Idempotent. The row with the greater `updatedAt` wins; on a tie a tombstone wins, then the
        row whose JSON sorts last. When a pushed row loses or is capped, the next pull returns the
        stored row again. More than 2,000 rows in total, or a body over 4 MiB, fails with
        413 `payload_too_large`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SyncPush" }
      responses:
        "200":
          description: Every row that `rejectedRows` does not list is no longer pending.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncPushResult" }
        default: { $ref: "#/components/responses/Error" }

  /catalog:
    get:
      operationId: getCatalogRelease
      tags: [catalog]
      summary: Describe the newest catalog.db
      description: >-
        Fails with 404 `not_found` before the first import.
      security: []
      responses:
        "200":
          description: The newest release.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CatalogRelease" }
        default: { $ref: "#/components/responses/Error" }

  /prices:
    get:
      operationId: getPrices
      tags: [prices]
      summary: Get current prices
      security: []
      parameters:
        - name: cardIds
          in: query
          required: true
          description: Comma-separated card ids.
          explode: false
          schema:
            type: array
            minItems: 1
            maxItems: 200
            items: { $ref: "#/components/schemas/CatalogId" }
      responses:
        "200":
          description: One item for each requested card that the server knows.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PriceList" }
        default: { $ref: "#/components/responses/Error" }

  /drafts:
    get:
      operationId: listDrafts
      tags: [drafts]
      summary: List the drafts in which the user has a seat
      responses:
        "200":
          description: The 50 newest drafts, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DraftList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createDraft
      tags: [drafts]
      summary: Create a pod with the user as host in seat 1
      description: >-
        Fails with 400 `set_not_draftable` or 403 `premium_required` (hard bots).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DraftSettings" }
      responses:
        "201":
          description: The lobby.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Draft" }
        default: { $ref: "#/components/responses/Error" }

  /draft-codes/{code}:
    get:
      operationId: previewDraft
      tags: [drafts]
      summary: Get a pod's settings before joining
      description: >-
        Fails like `joinDraft`.
      parameters:
        - $ref: "#/components/parameters/DraftCode"
      responses:
        "200":
          description: The pod's settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DraftPreview" }
        default: { $ref: "#/components/responses/Error" }

  /draft-codes/{code}/join:
    post:
      operationId: joinDraft
      tags: [drafts]
      summary: Take the lowest free seat
      description: >-
        A user who already has a seat keeps it, also after the start. Fails with
        404 `unknown_draft_code` or 409 `pod_unavailable`.
      parameters:
        - $ref: "#/components/parameters/DraftCode"
      responses:
        "200":
          description: The draft.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Draft" }
        default: { $ref: "#/components/responses/Error" }

  /drafts/{draftId}/start:
    post:
      operationId: startDraft
      tags: [drafts]
      summary: Fill the empty seats with bots and deal the packs
      description: >-
        Fails with 403 `not_host`, 403 `premium_required` or 404 `not_found`.
      parameters:
        - $ref: "#/components/parameters/DraftId"
      responses:
        "200":
          description: The started draft. Starting it again changes nothing.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Draft" }
        default: { $ref: "#/components/responses/Error" }

  /drafts/{draftId}/leave:
    post:
      operationId: leaveDraft
      tags: [drafts]
      summary: Give up the seat for good
      description: >-
        During the draft a medium bot takes the seat. Fails with 404 `not_found`.
      parameters:
        - $ref: "#/components/parameters/DraftId"
      responses:
        "204":
          description: The user has no seat in the draft.
        default: { $ref: "#/components/responses/Error" }

  /drafts/{draftId}/result:
    get:
      operationId: getDraftResult
      tags: [drafts]
      summary: Get every booster and pick of a finished draft
      description: >-
        Fails with 404 `not_found` or 409 `draft_not_finished`.
      parameters:
        - $ref: "#/components/parameters/DraftId"
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DraftResult" }
        default: { $ref: "#/components/responses/Error" }

  /drafts/{draftId}/evaluation:
    put:
      operationId: saveDraftEvaluation
      tags: [drafts]
      summary: Store the evaluation that the app computed for the user's seat
      description: >-
        Fails with 404 `not_found` or 409 `draft_not_finished`.
      parameters:
        - $ref: "#/components/parameters/DraftId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DraftEvaluation" }
      responses:
        "204":
          description: The evaluation is stored.
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    DraftId:
      name: draftId
      in: path
      required: true
      schema: { type: string, format: uuid }
    DraftCode:
      name: code
      in: path
      required: true
      description: The pod's code, in any letter case.
      schema: { type: string, pattern: "^[A-Za-z0-9]{1,20}$" }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - payload_too_large
        - rate_limited
        - unauthorized
        - not_found
        - unavailable
        - internal_error
        - invalid_email
        - invalid_password
        - invalid_display_name
        - invalid_credentials
        - email_taken
        - invalid_link
        - mail_unavailable
        - invalid_receipt
        - receipt_already_used
        - billing_unavailable
        - invalid_cursor
        - set_not_draftable
        - premium_required
        - unknown_draft_code
        - pod_unavailable
        - not_host
        - draft_not_finished
        - draft_abandoned
        - pick_refused

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string }

    Timestamp:
      description: Epoch milliseconds.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991

    CatalogId:
      description: The id of a card or a set in the catalog.
      type: string
      pattern: "^[!-~]{1,100}$"

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    FeatureFlags:
      type: object
      required: [sideboard, export, betaModules]
      properties:
        sideboard: { type: boolean }
        export: { type: boolean }
        betaModules: { type: boolean }

    User:
      type: object
      required:
        [id, email, displayName, isEmailVerified, hasPassword, premium, premiumUntil, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          description: Empty until the user sets one.
          type: string
        isEmailVerified: { type: boolean }
        hasPassword: { type: boolean }
        premium:
          description: Whether Premium applies now.
          type: boolean
        premiumUntil:
          description: Null without Premium, and for Premium that never expires.
          type: integer
          format: int64
          nullable: true
        createdAt: { $ref: "#/components/schemas/Timestamp" }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email:
          description: Trimmed and lowercased. At most 254 bytes.
          type: string
        password:
          description: At least 8 characters and at most 72 bytes of UTF-8.
          type: string

    Session:
      type: object
      required: [token, user]
      properties:
        token:
          description: Valid for 90 days.
          type: string
        user: { $ref: "#/components/schemas/User" }

    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }

    MagicLinkRedemption:
      type: object
      required: [token]
      properties:
        token: { type: string }

    MagicLinkSession:
      type: object
      required: [token, user, wasPasswordCleared]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
        wasPasswordCleared: { type: boolean }

    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName:
          description: Trimmed. 1 to 30 characters, without "@" or control characters.
          type: string

    PasswordUpdate:
      type: object
      required: [password]
      properties:
        password: { type: string }

    Receipt:
      type: object
      required: [platform, receipt]
      properties:
        platform: { type: string, enum: [ios, android] }
        receipt: { type: string, minLength: 1, maxLength: 50000 }

    RowId:
      description: Chosen by the client. Unique per user and kind of row.
      type: string
      pattern: "^[A-Za-z0-9_:-]{1,100}$"

    GameCode:
      type: string
      enum: [mtg, pokemon, yugioh, onepiece]

    Variant:
      type: string
      enum: [nonfoil, foil, etched, normal, holo, reverseHolo]

    CollectionEntry:
      type: object
      required:
        [
          id,
          game,
          cardId,
          cardName,
          variant,
          condition,
          language,
          binder,
          notes,
          quantity,
          proxy,
          virtual,
          addedAt,
          updatedAt,
          deleted,
        ]
      properties:
        id: { $ref: "#/components/schemas/RowId" }
        game: { $ref: "#/components/schemas/GameCode" }
        cardId: { $ref: "#/components/schemas/CatalogId" }
        cardName: { type: string, maxLength: 200 }
        variant: { $ref: "#/components/schemas/Variant" }
        condition: { type: string, enum: [M, NM, LP, MP, HP, D] }
        language:
          description: A Scryfall language code.
          type: string
          minLength: 2
          maxLength: 8
        binder: { type: string, maxLength: 100 }
        notes: { type: string, maxLength: 2000 }
        quantity:
          description: 0 only when `deleted` is true.
          type: integer
          minimum: 0
          maximum: 9999
        proxy: { type: boolean }
        virtual: { type: boolean }
        addedAt: { $ref: "#/components/schemas/Timestamp" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    DeckCard:
      type: object
      required: [cardId, zone, count]
      properties:
        cardId: { $ref: "#/components/schemas/CatalogId" }
        zone: { type: string, enum: [main, side, commander] }
        count: { type: integer, minimum: 1, maximum: 9999 }

    Deck:
      type: object
      required: [id, game, name, format, sourceDraftId, cards, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/RowId" }
        game: { $ref: "#/components/schemas/GameCode" }
        name: { type: string, minLength: 1, maxLength: 200 }
        format: { type: string, enum: [standard, limited, commander] }
        sourceDraftId: { type: string, maxLength: 100, nullable: true }
        cards:
          description: At most one item for each `cardId` and `zone`.
          type: array
          maxItems: 2000
          items: { $ref: "#/components/schemas/DeckCard" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    Unlock:
      description: The server caps `until` at 24 hours after `updatedAt`.
      type: object
      required: [id, feature, until, updatedAt, deleted]
      properties:
        id: { $ref: "#/components/schemas/RowId" }
        feature: { type: string, enum: [hardBots, unlimitedDecks] }
        until: { $ref: "#/components/schemas/Timestamp" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
        deleted: { type: boolean }

    SyncPage:
      type: object
      required: [collectionEntries, decks, unlocks, cursor, hasMore, serverTime]
      properties:
        collectionEntries:
          type: array
          items: { $ref: "#/components/schemas/CollectionEntry" }
          x-go-type: "[]json.RawMessage"
        decks:
          type: array
          items: { $ref: "#/components/schemas/Deck" }
          x-go-type: "[]json.RawMessage"
        unlocks:
          type: array
          items: { $ref: "#/components/schemas/Unlock" }
          x-go-type: "[]json.RawMessage"
        cursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { $ref: "#/components/schemas/Timestamp" }

    SyncPush:
      type: object
      properties:
        collectionEntries:
          type: array
          items: { $ref: "#/components/schemas/CollectionEntry" }
          x-go-type: "[]json.RawMessage"
          x-go-type-skip-optional-pointer: true
        decks:
          type: array
          items: { $ref: "#/components/schemas/Deck" }
          x-go-type: "[]json.RawMessage"
          x-go-type-skip-optional-pointer: true
        unlocks:
          type: array
          items: { $ref: "#/components/schemas/Unlock" }
          x-go-type: "[]json.RawMessage"
          x-go-type-skip-optional-pointer: true
        since:
          description: The client's current cursor, if it has one.
          type: string

    RowKind:
      type: string
      enum: [collectionEntries, decks, unlocks]

    RejectedRow:
      description: >-
        `future_timestamp` means that `updatedAt` is more than five minutes after `serverTime`.
        `quota_exceeded` means that the row is new and the account already has 500,000 rows.
      type: object
      required: [kind, index, id, code, message]
      properties:
        kind: { $ref: "#/components/schemas/RowKind" }
        index:
          description: Index in the request's array of that kind.
          type: integer
        id:
          description: Empty when the row has no readable id.
          type: string
        code: { type: string, enum: [invalid_row, future_timestamp, quota_exceeded] }
        message: { type: string }

    SyncPushResult:
      type: object
      required: [rejectedRows, serverTime]
      properties:
        rejectedRows:
          type: array
          items: { $ref: "#/components/schemas/RejectedRow" }
        cursor:
          description: Replaces `since`. Present when a pull would only return the rows of this push.
          type: string
        serverTime: { $ref: "#/components/schemas/Timestamp" }

    CatalogRelease:
      type: object
      required: [schemaVersion, builtAt, path, byteCount, sha256]
      properties:
        schemaVersion: { type: integer }
        builtAt: { $ref: "#/components/schemas/Timestamp" }
        path:
          description: Path of the file on this server. It supports range requests.
          type: string
        byteCount: { type: integer, format: int64 }
        sha256:
          description: Lowercase hexadecimal.
          type: string

    CardPrice:
      type: object
      required: [cardId, priceEur, priceUpdatedAt, priceCentsByVariant]
      properties:
        cardId: { type: string }
        priceEur:
          description: Price of the card's first variant.
          type: number
          format: double
          nullable: true
        priceUpdatedAt:
          description: YYYY-MM-DD, or null when no variant has a price.
          type: string
          nullable: true
        priceCentsByVariant:
          description: Euro cents by `Variant`. A variant without a price has no key.
          type: object
          additionalProperties: { type: integer, format: int64 }

    PriceList:
      type: object
      required: [prices]
      properties:
        prices:
          type: array
          items: { $ref: "#/components/schemas/CardPrice" }

    BotDifficulty:
      type: string
      enum: [easy, medium, hard]

    DraftSettings:
      type: object
      required: [setId, difficulty]
      properties:
        setId: { $ref: "#/components/schemas/CatalogId" }
        difficulty: { $ref: "#/components/schemas/BotDifficulty" }
        pickSeconds:
          description: 45 when omitted.
          type: integer
          minimum: 5
          maximum: 300

    DraftPreview:
      type: object
      required: [setId, setName, difficulty, pickSeconds]
      properties:
        setId: { type: string }
        setName: { type: string }
        difficulty: { $ref: "#/components/schemas/BotDifficulty" }
        pickSeconds: { type: integer }

    DraftSeat:
      description: >-
        `botDifficulty` is present while a bot picks for the seat. With `displayName` too, the bot
        stands in for a disconnected user.
      type: object
      required: [seatNo, connected]
      properties:
        seatNo:
          description: 1 to 8.
          type: integer
        displayName:
          description: Absent when no user owns the seat. Empty when its user has set no name.
          type: string
        botDifficulty: { $ref: "#/components/schemas/BotDifficulty" }
        connected: { type: boolean }

    Draft:
      type: object
      required:
        [
          id,
          code,
          shareUrl,
          setId,
          difficulty,
          pickSeconds,
          status,
          seatNo,
          hostSeatNo,
          seats,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        shareUrl:
          description: A page that opens `cardloft://draft/join?code=CODE`.
          type: string
        setId: { type: string }
        difficulty: { $ref: "#/components/schemas/BotDifficulty" }
        pickSeconds: { type: integer }
        status: { type: string, enum: [lobby, drafting, finished, abandoned] }
        seatNo:
          description: The requesting user's seat.
          type: integer
        hostSeatNo: { type: integer }
        seats:
          description: Occupied seats in ascending order.
          type: array
          items: { $ref: "#/components/schemas/DraftSeat" }
        createdAt: { $ref: "#/components/schemas/Timestamp" }

    DraftList:
      type: object
      required: [drafts]
      properties:
        drafts:
          type: array
          items: { $ref: "#/components/schemas/Draft" }

    DraftPick:
      type: object
      required: [cardId, auto]
      properties:
        cardId: { type: string }
        auto:
          description: True when the timer or a stand-in bot picked for a user.
          type: boolean

    DraftEvaluation:
      type: object
      required: [score, notes]
      properties:
        score: { type: integer, minimum: 0, maximum: 100 }
        notes: { type: array, maxItems: 20, items: { type: string, maxLength: 500 } }

    DraftSeatResult:
      type: object
      required: [seatNo, boosters, picks]
      properties:
        seatNo: { type: integer }
        boosters:
          description: Card ids of the three boosters that the seat opened.
          type: array
          items: { type: array, items: { type: string } }
        picks:
          description: In pick order.
          type: array
          items: { $ref: "#/components/schemas/DraftPick" }
        evaluation: { $ref: "#/components/schemas/DraftEvaluation" }

    DraftResult:
      type: object
      required: [draft, seats]
      properties:
        draft: { $ref: "#/components/schemas/Draft" }
        seats:
          type: array
          items: { $ref: "#/components/schemas/DraftSeatResult" }

    DraftClientMessage:
      description: At most 4 KiB. The first message must be `join`, within 10 seconds.
      oneOf:
        - $ref: "#/components/schemas/JoinCommand"
        - $ref: "#/components/schemas/PickCommand"
        - $ref: "#/components/schemas/PingCommand"

    JoinCommand:
      description: >-
        Answered by `JoinEvent`, or by `ErrorEvent` (`unauthorized`, `not_found`, `unavailable`)
        and a close. It takes the seat back from a stand-in bot.
      type: object
      required: [type, token, draftId]
      properties:
        type: { type: string, enum: [join] }
        token: { type: string }
        draftId: { type: string, format: uuid }

    PickCommand:
      description: >-
        Answered by `PickEvent` after the commit, also when it repeats the stored pick, or by
        `ErrorEvent` with `pick_refused`.
      type: object
      required: [type, packNo, pickNo, cardId]
      properties:
        type: { type: string, enum: [pick] }
        packNo: { type: integer }
        pickNo: { type: integer }
        cardId: { type: string }

    PingCommand:
      description: Answered by `PongEvent`, so that a client can detect a dead connection.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }

    DraftServerMessage:
      description: A seat receives only its own pack and picks.
      oneOf:
        - $ref: "#/components/schemas/JoinEvent"
        - $ref: "#/components/schemas/SeatsEvent"
        - $ref: "#/components/schemas/StartEvent"
        - $ref: "#/components/schemas/PackEvent"
        - $ref: "#/components/schemas/PickEvent"
        - $ref: "#/components/schemas/AutopickEvent"
        - $ref: "#/components/schemas/WaitingEvent"
        - $ref: "#/components/schemas/SeatBotEvent"
        - $ref: "#/components/schemas/FinishEvent"
        - $ref: "#/components/schemas/ErrorEvent"
        - $ref: "#/components/schemas/PongEvent"

    JoinEvent:
      description: The seat's whole state. `pack` is present while the status is `drafting`.
      type: object
      required: [type, draft, picks, waitingSeatNos]
      properties:
        type: { type: string, enum: [join] }
        draft: { $ref: "#/components/schemas/Draft" }
        picks:
          description: The seat's picks in order, including that of the current round once it is made.
          type: array
          items: { $ref: "#/components/schemas/DraftPick" }
        pack: { $ref: "#/components/schemas/PackEvent" }
        waitingSeatNos: { type: array, items: { type: integer } }

    SeatsEvent:
      description: >-
        A seat's occupant or the host changed. Until the draft finishes, it also reports changes of
        `connected`, at most once a second.
      type: object
      required: [type, hostSeatNo, seats]
      properties:
        type: { type: string, enum: [seats] }
        hostSeatNo: { type: integer }
        seats:
          type: array
          items: { $ref: "#/components/schemas/DraftSeat" }

    StartEvent:
      description: Follows the `SeatsEvent` with the bots and precedes the first `PackEvent`.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [start] }

    PackEvent:
      description: A round began. Every seat without `botDifficulty` has yet to pick.
      type: object
      required: [type, packNo, pickNo, cardIds, remainingMs]
      properties:
        type: { type: string, enum: [pack] }
        packNo: { type: integer }
        pickNo: { type: integer }
        cardIds:
          description: The pack as the seat received it in this round.
          type: array
          items: { type: string }
        remainingMs:
          description: Time until the deadline when the message was sent.
          type: integer
          format: int64

    PickEvent:
      description: The seat's pick is committed. It precedes the next `PackEvent`.
      type: object
      required: [type, packNo, pickNo, cardId]
      properties:
        type: { type: string, enum: [pick] }
        packNo: { type: integer }
        pickNo: { type: integer }
        cardId: { type: string }

    AutopickEvent:
      description: The server picked for the seat. It precedes the next `PackEvent`.
      type: object
      required: [type, packNo, pickNo, cardId]
      properties:
        type: { type: string, enum: [autopick] }
        packNo: { type: integer }
        pickNo: { type: integer }
        cardId: { type: string }

    WaitingEvent:
      description: The seats that have yet to pick. Sent at most once a second.
      type: object
      required: [type, seatNos]
      properties:
        type: { type: string, enum: [waiting] }
        seatNos: { type: array, items: { type: integer } }

    SeatBotEvent:
      description: A medium bot took a user's seat. A `SeatsEvent` follows.
      type: object
      required: [type, seatNo]
      properties:
        type: { type: string, enum: [seat-bot] }
        seatNo: { type: integer }

    FinishEvent:
      description: The last pick is made and `getDraftResult` is available.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [finish] }

    ErrorEvent:
      description: >-
        The server closes the socket after every code except `pick_refused`. After `unavailable`
        and `rate_limited` the client reconnects; after the others it does not.
      type: object
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string }

    PongEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }

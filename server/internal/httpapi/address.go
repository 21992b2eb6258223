package httpapi

import (
	"net/netip"

	"github.com/gin-gonic/gin"
)

// GetClientAddress returns the address that rate limits apply to. An IPv6 subscriber controls a whole
// /64 network, so that network counts as one address.
func GetClientAddress(c *gin.Context) string {
	clientIP := c.ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
